import { useEffect, useState } from 'react';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/Toast';
import { useDevice } from '../../store/deviceContext';

/** Shows the notification permission, which only the system settings can withdraw. */
export function RemindersRow() {
  const { lifecycle, links, permissions } = useDevice();
  const [isGranted, setIsGranted] = useState(null);

  useEffect(() => {
    const readPermission = () =>
      permissions.isGranted('notifications').then(setIsGranted);
    readPermission();
    return lifecycle.subscribe(readPermission);
  }, [lifecycle, permissions]);

  async function requestPermission() {
    if ((await permissions.request('notifications')) === 'granted') {
      setIsGranted(true);
      return;
    }
    showToast({
      tone: 'warning',
      message: 'Allow notifications to get reminders.',
      action: { label: 'Open settings', onPress: links.openSettings },
    });
  }

  return (
    <ListRow
      icon="bell-outline"
      title="Follow-up reminders"
      trailing={
        isGranted !== null && (
          <Badge
            label={isGranted ? 'On' : 'Off'}
            tone={isGranted ? 'success' : 'neutral'}
          />
        )
      }
      hasChevron
      onPress={isGranted ? links.openSettings : requestPermission}
    />
  );
}
