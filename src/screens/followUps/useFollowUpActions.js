import { useDispatch, useSelector } from 'react-redux';
import { showToast } from '../../components/Toast';
import {
  createFollowUpMessage,
  getSnoozeTimestamp,
} from '../../domain/followUps';
import { selectBusiness } from '../../store/business';
import { updateEstimate } from '../../store/estimates';
import { useContactActions } from '../clients/useContactActions';
import { showErrorToast } from '../forms/showErrorToast';

/** Returns the actions of a follow-up. Each takes `{estimate, client}` first. */
export function useFollowUpActions() {
  const dispatch = useDispatch();
  const business = useSelector(selectBusiness);
  const { callClient, textClient, emailClient } = useContactActions();

  async function saveFollowUpTime(id, nextFollowUpAt, successToast) {
    try {
      await dispatch(updateEstimate({ id, fields: { nextFollowUpAt } }));
      showToast(successToast);
    } catch (error) {
      showErrorToast(error);
    }
  }

  function reschedule(
    { id, nextFollowUpAt: previousTime },
    nextFollowUpAt,
    message,
  ) {
    const undo = () =>
      saveFollowUpTime(id, previousTime, { message: 'Change undone' });
    return saveFollowUpTime(id, nextFollowUpAt, {
      message,
      action: { label: 'Undo', onPress: undo },
    });
  }

  return {
    startCall: ({ client }) => callClient(client),
    composeText: followUp =>
      textClient(followUp.client, createFollowUpMessage(followUp, business)),
    composeEmail: followUp =>
      emailClient(followUp.client, createFollowUpMessage(followUp, business)),
    markDone: ({ estimate }) => reschedule(estimate, null, 'Follow-up done'),
    snooze: ({ estimate }, { label, dayCount }) =>
      reschedule(
        estimate,
        getSnoozeTimestamp(dayCount),
        `We’ll remind you ${label.toLowerCase()}`,
      ),
  };
}
