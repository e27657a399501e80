import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/Notice';
import { formatShortDate, getToday } from '../../domain/dates';
import { formatMoney } from '../../domain/format';
import { getEventLabel } from './timelineSteps';

/** The one thing about the estimate, if any, that needs the contractor's attention. */
export function StatusNotice({ records, events, failedRequest }) {
  const { business, client, estimate } = records;
  const navigation = useNavigation();

  if (estimate.status === 'declined') {
    return (
      <Notice
        tone="danger"
        icon="close-circle-outline"
        title={`${client.name} declined.`}
        message={
          estimate.declineReason
            ? `“${estimate.declineReason}”`
            : 'They gave no reason.'
        }
      />
    );
  }
  if (estimate.status === 'expired') {
    const lastDay = formatShortDate(
      estimate.validUntil,
      getToday(business.timeZone),
    );
    return (
      <Notice
        tone="warning"
        icon="calendar-remove-outline"
        title={`Expired after ${lastDay}.`}
        message="Revise it to send it with a new date."
      />
    );
  }
  if (events[events.length - 1]?.kind === 'delivery_failed') {
    return (
      <Notice
        tone="danger"
        icon="email-alert-outline"
        title="The e-mail couldn’t be delivered."
        message="Check the address, or share the link another way."
        action={{
          label: 'Edit client',
          onPress: () =>
            navigation.navigate('ClientForm', { clientId: client.id }),
        }}
      />
    );
  }
  if (failedRequest) {
    return (
      <Notice
        tone="danger"
        title={`The ${formatMoney(failedRequest.baseAmount)} ${getEventLabel(failedRequest).toLowerCase()} failed.`}
        message="Send a new request so they can try again."
      />
    );
  }
  return null;
}
