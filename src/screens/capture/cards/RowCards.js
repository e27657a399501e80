import { ListRow } from '../../../components/ListRow';
import { formatQuantity } from '../../../domain/format';
import { CaptureCard } from './CaptureCard';
import { UploadStatus } from './UploadStatus';

function RowCard({ capture, onOpen, ...rowProps }) {
  return (
    <CaptureCard captures={[capture]}>
      <ListRow
        numberOfLines={2}
        trailing={<UploadStatus uploadState={capture.uploadState} />}
        onPress={onOpen}
        {...rowProps}
      />
    </CaptureCard>
  );
}

/** @param {{capture: object, onOpen: () => void}} props */
export function NoteCard({ capture, onOpen }) {
  return (
    <RowCard
      capture={capture}
      onOpen={onOpen}
      icon="text-long"
      title="Note"
      subtitle={capture.text}
    />
  );
}

/** @param {{capture: object, onOpen: () => void}} props */
export function MeasurementCard({ capture, onOpen }) {
  return (
    <RowCard
      capture={capture}
      onOpen={onOpen}
      icon="tape-measure"
      title={capture.label}
      subtitle={formatQuantity(capture.value, capture.unit)}
    />
  );
}
