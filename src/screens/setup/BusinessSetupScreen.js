import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useAsyncAction } from '../../store/useAsyncAction';
import { getDeviceTimeZone } from '../../domain/dates';
import { useDevice } from '../../store/deviceContext';
import { createBusiness, selectAccount } from '../../store/session';
import { getSetupLogo, saveSetupLogo } from '../../store/setupDrafts';
import { useFormDraft } from '../../store/useFormDraft';
import { spacing } from '../../theme';
import { FeePayerChoice } from '../feePolicy/FeePayerChoice';
import { SaveButton } from '../forms/SaveButton';
import {
  BusinessContactFields,
  ProposalDefaultFields,
  getBusinessFormValues,
  parseBusinessFormValues,
} from '../settings/BusinessFields';
import { LogoPicker } from '../settings/LogoPicker';
import { useAccountMenu } from './useAccountMenu';

export function BusinessSetupScreen({ navigation }) {
  const dispatch = useDispatch();
  const { files } = useDevice();
  const account = useSelector(selectAccount);
  const accountMenu = useAccountMenu();
  const [isFirstScreen] = useState(() => !navigation.canGoBack());
  const form = useForm({
    defaultValues: {
      ...getBusinessFormValues(),
      feePayer: 'contractor',
      logoPath: null,
    },
  });
  const name = useWatch({ control: form.control, name: 'name' });
  const { field: feePayer } = useController({
    control: form.control,
    name: 'feePayer',
  });
  const { field: logoPath } = useController({
    control: form.control,
    name: 'logoPath',
  });
  const { clearDraft } = useFormDraft('business:new', form);
  const logo = getSetupLogo(files, logoPath.value);

  async function changeLogo(file) {
    logoPath.onChange(file && (await dispatch(saveSetupLogo(file))));
  }

  const creation = useAsyncAction(async values => {
    const fields = {
      ...parseBusinessFormValues(values),
      feePayer: values.feePayer,
      timeZone: getDeviceTimeZone(),
    };
    const { logoError } = await dispatch(createBusiness({ fields, logo }));
    clearDraft();
    if (logoError) {
      showToast({
        tone: 'warning',
        message: 'Your logo didn’t upload. Add it again in Settings.',
      });
    }
  });

  return (
    <Screen
      title="Set up your business"
      leading={isFirstScreen ? 'none' : 'back'}
      action={accountMenu.action}
      contentStyle={styles.content}
      extension={
        <Text color="onHeaderMuted" align="center">
          All you need is a name and a phone.
        </Text>
      }
      footer={<SaveButton title="Continue" form={form} action={creation} />}
    >
      <LogoPicker businessName={name} uri={logo?.uri} onChange={changeLogo} />
      <BusinessContactFields form={form} />
      <View style={styles.feePolicy}>
        <FeePayerChoice
          value={feePayer.value}
          onChange={feePayer.onChange}
          rates={account}
        />
      </View>
      <Text role="heading" variant="metric">
        On your proposals
      </Text>
      <ProposalDefaultFields form={form} />
      {isFirstScreen && (
        <Button
          title="Joining a team instead?"
          variant="text"
          onPress={() => navigation.navigate('JoinBusiness')}
        />
      )}
      {accountMenu.sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter },
  feePolicy: { marginVertical: spacing.gap },
});
