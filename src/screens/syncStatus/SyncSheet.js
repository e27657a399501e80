import { StackActions, useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { SectionHeading } from '../../components/SectionHeading';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/Toast';
import {
  keepOwnValues,
  selectFailures,
  selectOverwrites,
} from '../../store/syncStatus';
import { useAsyncAction } from '../../store/useAsyncAction';
import { DeletionCard, isFailedDeletion } from './DeletionCard';
import { FailureCard } from './FailureCard';
import { OverwriteCard } from './OverwriteCard';

/** Lists the changes that the server refused, and the values that this phone overwrote. */
export function SyncSheet({ isVisible, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const failures = useSelector(selectFailures);
  const overwrites = useSelector(selectOverwrites);
  const keepAll = useAsyncAction(() =>
    dispatch(keepOwnValues(overwrites.map(({ sequence }) => sequence))),
  );
  const hasBothKinds = failures.length > 0 && overwrites.length > 0;

  function handleSavedAsNew({ entity }, id) {
    if (entity === 'estimate') {
      onClose();
      // Pushed, because navigating from an open editor would reuse its form for the new draft.
      navigation.dispatch(StackActions.push('Editor', { estimateId: id }));
    }
    showToast({
      tone: 'success',
      message: entity === 'estimate' ? 'Saved as a new draft' : 'Added back',
    });
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="Review changes"
      message={
        failures.length > 0
          ? 'These stay on this phone until you decide.'
          : 'Someone changed the same thing before your edit arrived.'
      }
    >
      {failures.map(failure =>
        isFailedDeletion(failure) ? (
          <DeletionCard key={failure.id} failure={failure} />
        ) : (
          <FailureCard
            key={failure.id}
            failure={failure}
            onSavedAsNew={id => handleSavedAsNew(failure, id)}
          />
        ),
      )}
      {hasBothKinds ? <SectionHeading title="Edits you replaced" /> : null}
      {overwrites.map(overwrite => (
        <OverwriteCard key={overwrite.sequence} overwrite={overwrite} />
      ))}
      {overwrites.length > 1 ? (
        <Button title="Keep all of mine" variant="text" onPress={keepAll.run} />
      ) : null}
    </Sheet>
  );
}
