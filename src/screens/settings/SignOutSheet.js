import { useDispatch, useSelector } from 'react-redux';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { useAsyncAction } from '../../store/useAsyncAction';
import { formatCount } from '../../domain/format';
import { describeError } from '../../store/errors';
import { signOut } from '../../store/session';
import { selectUnsentChangeCount } from '../../store/syncStatus';

/** @param {{isVisible: boolean, onClose: () => void}} props */
export function SignOutSheet(sheetProps) {
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectUnsentChangeCount);
  const action = useAsyncAction(() => dispatch(signOut()));
  const hasUnsentChanges = unsentCount > 0;
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Sign out?"
      message={
        hasUnsentChanges
          ? undefined
          : 'This clears Chalkline from this phone. Your work will be there when you sign in again.'
      }
      confirmLabel={
        hasUnsentChanges
          ? 'Sign out and lose changes'
          : 'Sign out of this phone'
      }
      cancelLabel="Stay signed in"
      isDestructive={hasUnsentChanges}
      isLoading={action.isPending}
      error={action.error && describeError(action.error)}
      onConfirm={action.run}
    >
      {hasUnsentChanges && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title={`${formatCount(unsentCount, 'change is', 'changes are')} only on this phone.`}
          message="Signing out erases anything that hasn’t been sent. To keep it, get a connection and let it sync first."
        />
      )}
    </ConfirmSheet>
  );
}
