import { useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../domain/format';
import { selectUnsentChangeCount } from '../../store/syncStatus';

/** @param {{actionName: string}} props Starts a sentence, as in `Signing out`. */
export function UnsentChangesNotice({ actionName }) {
  const unsentCount = useSelector(selectUnsentChangeCount);
  return unsentCount > 0 ? (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={`${formatCount(unsentCount, 'change is', 'changes are')} only on this phone.`}
      message={`${actionName} erases anything that hasn’t been sent. To keep it, get a connection and let it sync first.`}
    />
  ) : null;
}
