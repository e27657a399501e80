import { useDispatch, useSelector } from 'react-redux';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAsyncAction } from '../../store/useAsyncAction';
import { describeError } from '../../store/errors';
import { signOut } from '../../store/session';
import { selectUnsentChangeCount } from '../../store/syncStatus';
import { UnsentChangesNotice } from './UnsentChangesNotice';

/** @param {{isVisible: boolean, onClose: () => void}} props */
export function SignOutSheet(sheetProps) {
  const dispatch = useDispatch();
  const hasUnsentChanges = useSelector(selectUnsentChangeCount) > 0;
  const action = useAsyncAction(() => dispatch(signOut()));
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
      <UnsentChangesNotice actionName="Signing out" />
    </ConfirmSheet>
  );
}
