import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { useAsyncAction } from '../../store/useAsyncAction';
import { selectBusiness } from '../../store/business';
import { describeError } from '../../store/errors';
import { deleteAccount, selectIsOwner } from '../../store/session';
import { useOfflineReason } from '../../store/useOfflineReason';
import { UnsentChangesNotice } from './UnsentChangesNotice';

function describeConsequence(business, isOwner) {
  if (!business) {
    return 'This deletes your sign-in for good.';
  }
  return isOwner
    ? `This deletes ${business.name} for good, with every client, estimate, photo and payment record. Your team loses access and proposal links stop working.`
    : `This deletes your sign-in and takes you off the team. The work you did stays with ${business.name}.`;
}

// Phone keyboards capitalize words and curl apostrophes unasked.
function normalizeName(name) {
  return name.trim().replace(/\s+/g, ' ').replace(/’/g, "'").toLowerCase();
}

/** @param {{isVisible: boolean, onClose: () => void}} props */
export function DeleteAccountSheet({ isVisible, onClose }) {
  const dispatch = useDispatch();
  const business = useSelector(selectBusiness);
  const isOwner = useSelector(selectIsOwner);
  const offlineReason = useOfflineReason();
  const [typedName, setTypedName] = useState('');
  const isUnconfirmed =
    isOwner && normalizeName(typedName) !== normalizeName(business.name);

  const deletion = useAsyncAction(async () => {
    await dispatch(
      deleteAccount(isOwner ? { businessName: business.name } : {}),
    );
    showToast({ message: 'Your account was deleted' });
  });

  function closeSheet() {
    setTypedName('');
    deletion.clearError();
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={
        isOwner ? 'Delete your account and business?' : 'Delete your account?'
      }
      message={describeConsequence(business, isOwner)}
      confirmLabel={isOwner ? 'Delete everything' : 'Delete my account'}
      isDestructive
      isLoading={deletion.isPending}
      disabledReason={
        offlineReason ?? (isUnconfirmed && 'Type the business name first')
      }
      error={deletion.error && describeError(deletion.error)}
      onConfirm={deletion.run}
    >
      {isOwner ? (
        <TextField
          label={`Type “${business.name}” to confirm`}
          value={typedName}
          onChangeText={setTypedName}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
      ) : (
        <UnsentChangesNotice actionName="Deleting your account" />
      )}
    </ConfirmSheet>
  );
}
