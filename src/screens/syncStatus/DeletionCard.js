import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { describeError } from '../../store/errors';
import {
  discardFailedChanges,
  retryFailedChanges,
} from '../../store/syncStatus';
import { useAsyncAction } from '../../store/useAsyncAction';
import { ActionRow, ReviewCard } from './ReviewCard';

/** @param {import('../../sync/failures').Failure} failure */
export function isFailedDeletion({ reason, recordId, changes }) {
  return (
    reason === 'rejected' &&
    changes.every(
      ({ operation, id }) => operation === 'delete' && id === recordId,
    )
  );
}

/** A record that the user deleted, and that is still there. */
export function DeletionCard({ failure }) {
  const dispatch = useDispatch();
  const keep = useAsyncAction(() => dispatch(discardFailedChanges(failure.id)));
  const retry = useAsyncAction(() => dispatch(retryFailedChanges(failure.id)));
  const [{ error }] = failure.changes;
  // The deletion carries the status that its user saw, so the server would refuse it again.
  const canRetry = error.code !== 'estimate_changed';

  return (
    <ReviewCard
      entity={failure.entity}
      record={failure.record}
      estimate={failure.estimate}
      tone="danger"
      error={keep.error ?? retry.error}
    >
      <Text>Not deleted. {describeError(error)}</Text>
      <ActionRow>
        <Button
          title="Keep it"
          isCompact
          isLoading={keep.isPending}
          onPress={keep.run}
        />
        {canRetry ? (
          <Button
            title={error.code === 'record_changed' ? 'Delete anyway' : 'Retry'}
            variant="dangerText"
            onPress={retry.run}
          />
        ) : null}
      </ActionRow>
    </ReviewCard>
  );
}
