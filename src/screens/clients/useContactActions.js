import { showToast } from '../../components/Toast';
import { useDevice } from '../../store/deviceContext';

function reportFailure(opening, message) {
  return opening.catch(() => showToast({ tone: 'danger', message }));
}

/** Returns functions that open the phone's own apps for a client, and say so if none can. */
export function useContactActions() {
  const { links } = useDevice();
  return {
    callClient: ({ phone }) =>
      reportFailure(links.callPhone(phone), 'This device can’t make calls.'),
    textClient: ({ phone }, { body } = {}) =>
      reportFailure(
        links.composeSms({ phone, body }),
        'This device can’t send texts.',
      ),
    emailClient: ({ email }, message) =>
      reportFailure(
        links.composeEmail({ email, ...message }),
        'No e-mail app is set up on this device.',
      ),
    openJobMap: ({ jobAddress }) =>
      reportFailure(links.openMap(jobAddress), 'No map app is installed.'),
  };
}
