import { ActionMenuSheet } from '../../components/ActionMenuSheet';
import { useOfflineReason } from '../../store/useOfflineReason';

/**
 * Asks how to deliver a proposal's link. Accepts the props of Sheet.
 *
 * @param {{client: object, onSend: (deliveryChannel: 'email' | 'sms') => void}} props
 */
export function DeliverySheet({ client, onSend, ...sheetProps }) {
  const offlineReason = useOfflineReason();
  return (
    <ActionMenuSheet
      actions={[
        {
          label: 'Send by e-mail',
          icon: 'email-outline',
          description: client.email,
          disabledReason: client.email
            ? offlineReason
            : 'This client has no e-mail address',
          onPress: () => onSend('email'),
        },
        {
          label: 'Send by text',
          icon: 'message-text-outline',
          description: `Opens a text to ${client.phone}`,
          disabledReason: client.phone
            ? offlineReason
            : 'This client has no phone number',
          onPress: () => onSend('sms'),
        },
      ]}
      {...sheetProps}
    />
  );
}
