import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ActionMenuSheet } from '../../components/ActionMenuSheet';
import { selectAccount } from '../../store/session';
import { DeleteAccountSheet } from '../settings/DeleteAccountSheet';
import { SignOutSheet } from '../settings/SignOutSheet';

/**
 * The header menu of a user who has no business, and so no Settings.
 * @returns {{action: object, sheets: import('react').ReactNode}} the Screen's `action`, and the sheets to render
 */
export function useAccountMenu() {
  const { email } = useSelector(selectAccount);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  return {
    action: {
      icon: 'account-circle-outline',
      label: 'Your account',
      onPress: () => setOpenSheet('menu'),
    },
    sheets: (
      <>
        <ActionMenuSheet
          isVisible={openSheet === 'menu'}
          onClose={closeSheet}
          title="Your account"
          message={email}
          actions={[
            {
              label: 'Sign out',
              icon: 'logout',
              onPress: () => setOpenSheet('signOut'),
            },
            {
              label: 'Delete account',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => setOpenSheet('deletion'),
            },
          ]}
        />
        <SignOutSheet
          isVisible={openSheet === 'signOut'}
          onClose={closeSheet}
        />
        <DeleteAccountSheet
          isVisible={openSheet === 'deletion'}
          onClose={closeSheet}
        />
      </>
    ),
  };
}
