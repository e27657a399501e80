import { IconButton } from '../../components/IconButton';
import { useFollowUpActions } from './useFollowUpActions';

/**
 * Text and call, or e-mail for a client without a phone.
 * @param {{followUp: import('../../domain/followUps').FollowUp}} props
 */
export function ContactButtons({ followUp }) {
  const { startCall, composeText, composeEmail } = useFollowUpActions();
  const { name, phone } = followUp.client;
  if (!phone) {
    return (
      <IconButton
        icon="email-outline"
        tone="primary"
        label={`E-mail ${name}`}
        onPress={() => composeEmail(followUp)}
      />
    );
  }
  return (
    <>
      <IconButton
        icon="message-text-outline"
        tone="primary"
        label={`Text ${name}`}
        onPress={() => composeText(followUp)}
      />
      <IconButton
        icon="phone-outline"
        tone="primary"
        label={`Call ${name}`}
        onPress={() => startCall(followUp)}
      />
    </>
  );
}
