import { useDispatch, useStore } from 'react-redux';
import { Button } from '../../components/Button';
import { getFieldLabel } from '../../store/fieldLabels';
import { keepOwnValues, restoreOverwrittenValue } from '../../store/syncStatus';
import { useAsyncAction } from '../../store/useAsyncAction';
import { formatFieldValue } from './describeChanges';
import { ActionRow, ReviewCard, ValueList } from './ReviewCard';

/** One field whose value from another phone was replaced by this phone's. */
export function OverwriteCard({ overwrite }) {
  const { sequence, entity, record, estimate, field } = overwrite;
  const dispatch = useDispatch();
  const state = useStore().getState();
  const restore = useAsyncAction(() =>
    dispatch(restoreOverwrittenValue(sequence)),
  );
  const keep = useAsyncAction(() => dispatch(keepOwnValues([sequence])));
  const label = getFieldLabel(field);
  const isLocked =
    estimate && estimate.status !== 'draft' && field !== 'nextFollowUpAt';

  return (
    <ReviewCard
      entity={entity}
      record={record}
      estimate={estimate}
      tone="warning"
      error={restore.error ?? keep.error}
    >
      <ValueList
        items={[
          {
            label: `${label}, from another phone`,
            value: formatFieldValue(field, overwrite.previousValue, state),
          },
          {
            label: `${label} now`,
            value: formatFieldValue(field, record[field], state),
          },
        ]}
      />
      <ActionRow>
        <Button
          title="Keep mine"
          variant="tinted"
          isCompact
          onPress={keep.run}
        />
        <Button
          title="Restore theirs"
          variant="outline"
          isCompact
          disabledReason={isLocked && 'Revise the estimate first'}
          onPress={restore.run}
        />
      </ActionRow>
    </ReviewCard>
  );
}
