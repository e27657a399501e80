import { useDispatch } from 'react-redux';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { showToast } from '../../components/Toast';
import { useAsyncAction } from '../../store/useAsyncAction';
import { describeError } from '../../store/errors';
import { removeMember, withdrawInvitation } from '../../store/team';
import { useOfflineReason } from '../../store/useOfflineReason';

const REMOVAL_KINDS = {
  member: {
    title: 'Remove from the team?',
    consequence:
      'loses access right away, and any changes they haven’t synced are lost. Their estimates stay with you.',
    confirmLabel: 'Remove',
    successMessage: 'Removed from the team',
    remove: removeMember,
  },
  invitation: {
    title: 'Withdraw the invitation?',
    consequence: 'won’t be able to join unless you invite them again.',
    confirmLabel: 'Withdraw',
    successMessage: 'Invitation withdrawn',
    remove: withdrawInvitation,
  },
};

/** @param {{removal: {kind: 'member'|'invitation', record: {id: string, email: string}} | null, onClose: () => void}} props */
export function RemovalSheet({ removal, onClose }) {
  const dispatch = useDispatch();
  const offlineReason = useOfflineReason();
  const kind = REMOVAL_KINDS[removal?.kind];

  const action = useAsyncAction(async () => {
    await dispatch(kind.remove(removal.record.id));
    onClose();
    showToast({ message: kind.successMessage });
  });

  function closeSheet() {
    action.clearError();
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible={Boolean(removal)}
      onClose={closeSheet}
      title={kind?.title}
      message={removal && `${removal.record.email} ${kind.consequence}`}
      confirmLabel={kind?.confirmLabel}
      isDestructive
      isLoading={action.isPending}
      disabledReason={offlineReason}
      error={action.error && describeError(action.error)}
      onConfirm={action.run}
    />
  );
}
