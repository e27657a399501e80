import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/format';
import {
  discardFailedChanges,
  downloadFailedChangeFiles,
  retryFailedChanges,
  saveFailedChangesAsNew,
} from '../../store/syncStatus';
import { useAsyncAction } from '../../store/useAsyncAction';
import {
  describeDiscard,
  describeFailure,
  describeUnavailableFiles,
  listFailedValues,
  listUnavailableFiles,
} from './describeChanges';
import { ActionRow, ReviewCard, ValueList } from './ReviewCard';

function getRecoveryLabel({ reason, entity }) {
  if (reason === 'rejected') {
    return 'Retry';
  }
  return entity === 'estimate' ? 'Save as a new draft' : 'Add it back';
}

/** Asks before a copy of `failure` is saved without the files of `captures`. */
function UnavailableFilesPrompt({
  failure,
  captures,
  save,
  discard,
  onCancel,
}) {
  const state = useStore().getState();
  const isCopyEmpty = failure.entity === 'capture' && !captures[0].transcript;
  return (
    <>
      <Notice
        tone="danger"
        title={`${formatCount(captures.length, 'file')} can’t be copied.`}
        message={describeUnavailableFiles(failure, captures)}
      />
      <ValueList items={listUnavailableFiles(captures, state)} />
      <ActionRow>
        {isCopyEmpty ? (
          <DiscardButton discard={discard} />
        ) : (
          <Button
            title={
              captures.length === 1 ? 'Save without it' : 'Save without them'
            }
            isCompact
            isLoading={save.isPending}
            onPress={save.run}
          />
        )}
        <Button title="Not now" variant="text" onPress={onCancel} />
      </ActionRow>
    </>
  );
}

function DiscardButton({ discard }) {
  return (
    <Button
      title="Discard change"
      variant="danger"
      isCompact
      isLoading={discard.isPending}
      onPress={discard.run}
    />
  );
}

/** @param {{failure: import('../../sync/failures').Failure, onSavedAsNew: (id: string) => void}} props */
export function FailureCard({ failure, onSavedAsNew }) {
  const dispatch = useDispatch();
  const state = useStore().getState();
  const [isConfirming, setIsConfirming] = useState(false);
  const [unavailableCaptures, setUnavailableCaptures] = useState([]);
  const save = useAsyncAction(async () => {
    const id = await dispatch(saveFailedChangesAsNew(failure.id));
    if (id) {
      onSavedAsNew(id);
    }
  });
  const recover = useAsyncAction(async () => {
    if (failure.reason === 'rejected') {
      await dispatch(retryFailedChanges(failure.id));
      return;
    }
    const captures = await dispatch(downloadFailedChangeFiles(failure.id));
    setUnavailableCaptures(captures);
    if (captures.length === 0) {
      await save.run();
    }
  });
  const discard = useAsyncAction(() =>
    dispatch(discardFailedChanges(failure.id)),
  );
  const values = listFailedValues(failure, state);

  function renderActions() {
    if (unavailableCaptures.length > 0) {
      return (
        <UnavailableFilesPrompt
          failure={failure}
          captures={unavailableCaptures}
          save={save}
          discard={discard}
          onCancel={() => setUnavailableCaptures([])}
        />
      );
    }
    if (isConfirming) {
      return (
        <>
          <Text role="alert" variant="bodyStrong" color="danger">
            {describeDiscard(failure)}
          </Text>
          <ActionRow>
            <DiscardButton discard={discard} />
            <Button
              title="Keep it"
              variant="text"
              onPress={() => setIsConfirming(false)}
            />
          </ActionRow>
        </>
      );
    }
    return (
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
    );
  }

  return (
    <ReviewCard
      entity={failure.entity}
      record={failure.record}
      estimate={failure.estimate}
      tone="danger"
      error={recover.error ?? save.error ?? discard.error}
    >
      <Text>{describeFailure(failure)}</Text>
      {values.length > 0 ? <ValueList items={values} /> : null}
      {renderActions()}
    </ReviewCard>
  );
}
