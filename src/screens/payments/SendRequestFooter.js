import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { describeError } from '../../store/errors';

const UNANSWERED_CODES = ['timeout', 'network_error'];

function describeSendError(error) {
  return UNANSWERED_CODES.includes(error.code)
    ? 'We didn’t hear back. Send it again: your client won’t get it twice.'
    : describeError(error);
}

function describeRecipient({ email, phone }) {
  return email ? `By e-mail to ${email}` : `Opens a text to ${phone}`;
}

/**
 * @param {object} props
 * @param {object} props.client
 * @param {string} [props.disabledReason]
 * @param {ReturnType<typeof import('./useServerPreview').useServerPreview>} props.serverPreview
 * @param {{isPending: boolean, error: Error | null}} props.sending
 * @param {() => void} props.onSend
 */
export function SendRequestFooter({
  client,
  disabledReason,
  serverPreview,
  sending,
  onSend,
}) {
  const { preview, error: previewError, refresh } = serverPreview;
  const previewReason = previewError
    ? 'The fee isn’t confirmed yet'
    : 'Confirming the fee…';
  const reason = disabledReason ?? (preview ? undefined : previewReason);
  return (
    <>
      {previewError && (
        <Notice
          tone="danger"
          message={describeError(previewError)}
          action={{ label: 'Retry', onPress: refresh }}
        />
      )}
      {sending.error && !previewError && (
        <Notice tone="danger" message={describeSendError(sending.error)} />
      )}
      <Button
        title="Send request"
        icon="send"
        isLoading={sending.isPending}
        isDisabled={Boolean(reason)}
        onPress={onSend}
      />
      <Text variant="caption" align="center" numberOfLines={2}>
        {reason ?? describeRecipient(client)}
      </Text>
    </>
  );
}
