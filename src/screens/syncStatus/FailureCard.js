import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import {
  discardFailedChanges,
  retryFailedChanges,
  saveFailedChangesAsNew,
} from '../../store/syncStatus';
import { useAsyncAction } from '../../store/useAsyncAction';
import {
  describeDiscard,
  describeFailure,
  listFailedValues,
} from './describeChanges';
import { ActionRow, ReviewCard, ValueList } from './ReviewCard';

function getRecoveryLabel({ reason, entity }) {
  if (reason === 'rejected') {
    return 'Retry';
  }
  return entity === 'estimate' ? 'Save as a new draft' : 'Add it back';
}

/** @param {{failure: import('../../sync/failures').Failure, onSavedAsNew: (id: string) => void}} props */
export function FailureCard({ failure, onSavedAsNew }) {
  const dispatch = useDispatch();
  const state = useStore().getState();
  const [isConfirming, setIsConfirming] = useState(false);
  const recover = useAsyncAction(async () => {
    if (failure.reason === 'rejected') {
      await dispatch(retryFailedChanges(failure.id));
      return;
    }
    const id = await dispatch(saveFailedChangesAsNew(failure.id));
    if (id) {
      onSavedAsNew(id);
    }
  });
  const discard = useAsyncAction(() =>
    dispatch(discardFailedChanges(failure.id)),
  );
  const values = listFailedValues(failure, state);

  return (
    <ReviewCard
      entity={failure.entity}
      record={failure.record}
      estimate={failure.estimate}
      tone="danger"
      error={recover.error ?? discard.error}
    >
      <Text>{describeFailure(failure)}</Text>
      {values.length > 0 ? <ValueList items={values} /> : null}
      {isConfirming ? (
        <>
          <Text role="alert" variant="bodyStrong" color="danger">
            {describeDiscard(failure)}
          </Text>
          <ActionRow>
            <Button
              title="Discard change"
              variant="danger"
              isCompact
              isLoading={discard.isPending}
              onPress={discard.run}
            />
            <Button
              title="Keep it"
              variant="text"
              onPress={() => setIsConfirming(false)}
            />
          </ActionRow>
        </>
      ) : (
        <ActionRow>
          <Button
            title={getRecoveryLabel(failure)}
            isCompact
            isLoading={recover.isPending}
            onPress={recover.run}
          />
          <Button
            title="Discard"
            variant="dangerText"
            onPress={() => setIsConfirming(true)}
          />
        </ActionRow>
      )}
    </ReviewCard>
  );
}
