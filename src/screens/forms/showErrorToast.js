import { showToast } from '../../components/Toast';
import { describeError } from '../../store/errors';

/** Reports a failed action that has no form to show its error. @param {Error} error */
export function showErrorToast(error) {
  showToast({ tone: 'danger', message: describeError(error) });
}
