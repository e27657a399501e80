import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectCaptureRoomScan } from '../../../store/captures';
import { spacing } from '../../../theme';
import { RoomSummary } from '../measure/RoomSummary';
import { CaptureCard } from './CaptureCard';
import { UploadBadge, UploadIcon } from './UploadStatus';

/** @param {{capture: object, onOpen: () => void}} props */
export function RoomCard({ capture, onOpen }) {
  const room = useSelector(state => selectCaptureRoomScan(state, capture.id));
  // A teammate's room capture can sync before its room scan.
  if (!room) {
    return null;
  }
  const isUploaded = capture.uploadState === 'done';
  return (
    <CaptureCard captures={[capture]}>
      <RoomSummary
        room={room}
        trailing={isUploaded && <UploadIcon uploadState="done" />}
        onPress={onOpen}
      >
        {!isUploaded && (
          <UploadBadge uploadState={capture.uploadState} style={styles.badge} />
        )}
      </RoomSummary>
    </CaptureCard>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
