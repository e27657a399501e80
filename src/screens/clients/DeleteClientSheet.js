import { useDispatch } from 'react-redux';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { showToast } from '../../components/Toast';
import { useAsyncAction } from '../../store/useAsyncAction';
import { formatCount } from '../../domain/format';
import { deleteClient } from '../../store/clients';
import { describeError } from '../../store/errors';

/** @param {{client: object, draftCount: number, isVisible: boolean, onClose: () => void, onDeleted: () => void}} props */
export function DeleteClientSheet({
  client,
  draftCount,
  onDeleted,
  ...sheetProps
}) {
  const dispatch = useDispatch();
  const deletion = useAsyncAction(async () => {
    await dispatch(deleteClient(client.id));
    onDeleted();
    showToast({ message: 'Client deleted' });
  });
  const consequence =
    draftCount > 0
      ? `This also deletes their ${formatCount(draftCount, 'draft estimate')}, with any notes and photos.`
      : 'Their contact details and notes are removed for your whole team.';
  return (
    <ConfirmSheet
      {...sheetProps}
      title={`Delete ${client.name}?`}
      message={`${consequence} It can’t be undone.`}
      confirmLabel="Delete client"
      isDestructive
      isLoading={deletion.isPending}
      error={deletion.error && describeError(deletion.error)}
      onConfirm={deletion.run}
    />
  );
}
