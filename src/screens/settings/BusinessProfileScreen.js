import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { useAsyncAction } from '../../store/useAsyncAction';
import {
  deleteLogo,
  selectBusiness,
  updateBusiness,
  uploadLogo,
} from '../../store/business';
import { useLogoUri } from '../../store/media';
import { selectIsOwner } from '../../store/session';
import { useFormDraft } from '../../store/useFormDraft';
import { spacing } from '../../theme';
import { RestoredDraftNotice } from '../forms/RestoredDraftNotice';
import { SaveButton } from '../forms/SaveButton';
import {
  BusinessContactFields,
  ProposalDefaultFields,
  getBusinessFormValues,
  parseBusinessFormValues,
} from './BusinessFields';
import { LogoPicker } from './LogoPicker';
import { TimeZoneField } from './TimeZoneField';
import { useOfflineReason } from '../../store/useOfflineReason';

export function BusinessProfileScreen({ navigation }) {
  const dispatch = useDispatch();
  const business = useSelector(selectBusiness);
  const isOwner = useSelector(selectIsOwner);
  const offlineReason = useOfflineReason();
  const { uri } = useLogoUri();
  const [original] = useState(business);
  const form = useForm({
    defaultValues: {
      ...getBusinessFormValues(original),
      timeZone: original.timeZone,
    },
  });
  const draft = useFormDraft('business:profile', form);

  const save = useAsyncAction(async values => {
    const fields = {
      ...parseBusinessFormValues(values),
      timeZone: values.timeZone,
    };
    await dispatch(updateBusiness({ fields, original }));
    draft.clearDraft();
    showToast({ message: 'Business profile saved' });
    navigation.goBack();
  });

  return (
    <Screen
      title="Business profile"
      contentStyle={styles.content}
      footer={
        isOwner && <SaveButton title="Save profile" form={form} action={save} />
      }
    >
      {isOwner ? (
        <LogoPicker
          businessName={business.name}
          uri={uri}
          hasLogo={Boolean(business.logoPath)}
          disabledReason={offlineReason}
          onChange={logo => dispatch(logo ? uploadLogo(logo) : deleteLogo())}
        />
      ) : (
        <Notice
          icon="lock-outline"
          message="Only the owner can change the business profile."
        />
      )}
      <RestoredDraftNotice form={form} draft={draft} />
      <BusinessContactFields form={form} isReadOnly={!isOwner} />
      <TimeZoneField form={form} isReadOnly={!isOwner} />
      <ProposalDefaultFields form={form} isReadOnly={!isOwner} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.gutter } });
