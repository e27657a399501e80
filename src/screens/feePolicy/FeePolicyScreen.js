import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { selectBusiness, updateFeePolicy } from '../../store/business';
import { describeError } from '../../store/errors';
import { selectIsOwner } from '../../store/session';
import { useAsyncAction } from '../../store/useAsyncAction';
import { useOfflineReason } from '../../store/useOfflineReason';
import { FeePayerChoice } from './FeePayerChoice';

export function FeePolicyScreen({ navigation }) {
  const dispatch = useDispatch();
  const business = useSelector(selectBusiness);
  const isOwner = useSelector(selectIsOwner);
  const offlineReason = useOfflineReason();
  const [chosenPayer, setChosenPayer] = useState(null);
  const feePayer = chosenPayer ?? business.feePayer;

  const save = useAsyncAction(async () => {
    await dispatch(updateFeePolicy(feePayer));
    showToast({ tone: 'success', message: 'Fee policy saved' });
    navigation.goBack();
  });

  const footer = isOwner && (
    <>
      {save.error && (
        <Notice tone="danger" message={describeError(save.error)} />
      )}
      <Button
        title="Save fee policy"
        isLoading={save.isPending}
        disabledReason={offlineReason}
        onPress={save.run}
      />
    </>
  );

  return (
    <Screen title="Fee policy" footer={footer}>
      {!isOwner && (
        <Notice
          tone="neutral"
          icon="lock-outline"
          message="Only the owner can change the fee policy."
        />
      )}
      <FeePayerChoice
        value={feePayer}
        onChange={setChosenPayer}
        rates={business}
        isDisabled={!isOwner}
      />
      {isOwner && (
        <Text variant="caption">
          This is your default, and you can switch it on any one request.
          Requests you already sent keep their fee.
        </Text>
      )}
    </Screen>
  );
}
