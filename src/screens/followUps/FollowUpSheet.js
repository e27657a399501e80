import { ActionMenuSheet } from '../../components/ActionMenuSheet';
import { Chip } from '../../components/Chip';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SNOOZE_OPTIONS } from '../../domain/followUps';
import { formatMoney } from '../../domain/format';
import { useFollowUpActions } from './useFollowUpActions';

/**
 * @param {object} props
 * @param {import('../../domain/followUps').FollowUp | null} props.followUp null hides the sheet
 * @param {() => void} props.onClose
 * @param {(estimateId: string) => void} [props.onOpenEstimate]
 */
export function FollowUpSheet({ followUp, onClose, onOpenEstimate }) {
  const { startCall, composeText, composeEmail, markDone, snooze } =
    useFollowUpActions();
  const { estimate, client } = followUp ?? {};

  function selectSnooze(option) {
    onClose();
    snooze(followUp, option);
  }

  const actions = followUp && [
    client.phone && {
      label: 'Send a text',
      description: 'Written for you, with the link',
      icon: 'message-text-outline',
      onPress: () => composeText(followUp),
    },
    client.email && {
      label: 'Send an e-mail',
      description: 'Written for you, with the link',
      icon: 'email-outline',
      onPress: () => composeEmail(followUp),
    },
    client.phone && {
      label: 'Call',
      description: client.phone,
      icon: 'phone-outline',
      onPress: () => startCall(followUp),
    },
    onOpenEstimate && {
      label: 'Open estimate',
      icon: 'file-document-outline',
      onPress: () => onOpenEstimate(estimate.id),
    },
    estimate.nextFollowUpAt && {
      label: 'Mark as done',
      icon: 'check',
      onPress: () => markDone(followUp),
    },
  ];

  return (
    <ActionMenuSheet
      isVisible={Boolean(followUp)}
      onClose={onClose}
      title={followUp && `Follow up with ${client.name}`}
      message={followUp && `${estimate.title} · ${formatMoney(estimate.total)}`}
      actions={actions ?? []}
      footer={
        <Column gap={0}>
          <Text variant="captionStrong">Remind me</Text>
          <Row gap={6} isWrapping>
            {SNOOZE_OPTIONS.map(option => (
              <Chip
                key={option.dayCount}
                label={option.label}
                isStretched
                onPress={() => selectSnooze(option)}
              />
            ))}
          </Row>
        </Column>
      }
    />
  );
}
