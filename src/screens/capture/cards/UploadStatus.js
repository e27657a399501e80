import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';

const BADGES = {
  local: { label: 'On this phone', tone: 'warning', icon: 'cellphone-check' },
  uploading: {
    label: 'Uploading',
    tone: 'primary',
    icon: 'cloud-upload-outline',
  },
  failed: {
    label: 'Not uploaded',
    tone: 'danger',
    icon: 'cloud-alert-outline',
  },
  done: { label: 'Uploaded', tone: 'success', icon: 'cloud-check-outline' },
};

/** The state that needs the most attention among `captures`. */
export function getGroupUploadState(captures) {
  return ['failed', 'uploading', 'local', 'done'].find(uploadState =>
    captures.some(capture => capture.uploadState === uploadState),
  );
}

/** @param {{uploadState: 'local' | 'uploading' | 'done' | 'failed'}} props */
export function UploadBadge({ uploadState, style }) {
  return <Badge {...BADGES[uploadState]} style={style} />;
}

/** The state as an icon alone, for where a word does not fit or is not needed. */
export function UploadIcon({ uploadState, size, style }) {
  const { label, icon, tone } = BADGES[uploadState];
  return (
    <View accessible role="img" aria-label={label} style={style}>
      <Icon name={icon} size={size} color={tone} />
    </View>
  );
}

/** A check mark once uploaded, and until then a badge. */
export function UploadStatus({ uploadState }) {
  return uploadState === 'done' ? (
    <UploadIcon uploadState="done" />
  ) : (
    <UploadBadge uploadState={uploadState} />
  );
}
