import { memo, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { Column } from '../../components/Stack';
import { formatCount } from '../../domain/format';
import {
  selectFailures,
  selectIsOnline,
  selectOverwrites,
  selectSyncErrorCode,
  selectWaitingChangeCount,
} from '../../store/syncStatus';
import { spacing } from '../../theme';
import { SyncSheet } from './SyncSheet';

/** A change that syncs within this time does not move the screen's content to say so. */
const SLOW_SYNC_MS = 3000;

function useIsSlow(isSyncing) {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isSyncing) {
      return undefined;
    }
    const timer = setTimeout(() => setIsSlow(true), SLOW_SYNC_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isSyncing]);
  return isSlow;
}

function useConnectionNotice() {
  const isOnline = useSelector(selectIsOnline);
  const errorCode = useSelector(selectSyncErrorCode);
  const waitingCount = useSelector(selectWaitingChangeCount);
  const isSlow = useIsSlow(waitingCount > 0 && isOnline);
  const message =
    waitingCount > 0
      ? `${formatCount(waitingCount, 'change')} saved on this phone.`
      : 'Your work is saved on this phone.';
  if (!isOnline) {
    const icon = 'cloud-off-outline';
    return { tone: 'warning', icon, title: 'Offline.', message };
  }
  if (!isSlow) {
    return null;
  }
  return errorCode
    ? {
        tone: 'warning',
        icon: 'cloud-alert-outline',
        title: 'Can’t sync yet.',
        message,
      }
    : { icon: 'cloud-upload-outline', title: 'Syncing.', message };
}

function useReviewNotice() {
  const failureCount = useSelector(state => selectFailures(state).length);
  const overwriteCount = useSelector(state => selectOverwrites(state).length);
  if (failureCount > 0) {
    return {
      tone: 'danger',
      title: `${formatCount(failureCount, 'change')} didn’t sync.`,
      message: 'Review',
    };
  }
  return overwriteCount > 0
    ? {
        tone: 'warning',
        icon: 'swap-horizontal',
        title: `You replaced ${formatCount(overwriteCount, 'edit')} from another phone.`,
        message: 'Review',
      }
    : null;
}

/** Says what has not reached the server. Renders nothing when all is well. */
export const SyncBanner = memo(function SyncBannerView({ style }) {
  const connectionNotice = useConnectionNotice();
  const reviewNotice = useReviewNotice();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (isSheetVisible && !reviewNotice) {
    setIsSheetVisible(false);
  }

  return (
    <>
      {connectionNotice || reviewNotice ? (
        <Column gap={spacing.sm} style={style}>
          {connectionNotice ? <Notice {...connectionNotice} /> : null}
          {reviewNotice ? (
            <Notice {...reviewNotice} onPress={() => setIsSheetVisible(true)} />
          ) : null}
        </Column>
      ) : null}
      <SyncSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
});
