import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { CAPTURE_NOUNS, MAX_PHOTO_COUNT } from '../../../domain/captures';
import { formatCount } from '../../../domain/format';
import { makeStyles, radii, spacing } from '../../../theme';
import { Thumbnail } from '../images/Thumbnail';
import { CaptureCard } from './CaptureCard';
import { getGroupUploadState, UploadIcon, UploadStatus } from './UploadStatus';

function isHiddenPhoto(capture) {
  return capture.kind === 'photo' && !capture.showOnProposal;
}

function describeGroup(captures) {
  if (captures[0].kind === 'document') {
    return {
      title: 'Documents',
      subtitle: formatCount(captures.length, 'page'),
    };
  }
  const shownCount = captures.filter(photo => photo.showOnProposal).length;
  return {
    title: 'Photos',
    subtitle: `${captures.length} of ${MAX_PHOTO_COUNT} · ${shownCount} on proposal`,
  };
}

/** @param {{captures: object[], onOpen: (capture: object) => void}} props All photos, or all document pages. */
export function ImageGroupCard({ captures, onOpen }) {
  const styles = useStyles();
  const { title, subtitle } = describeGroup(captures);
  const groupUploadState = getGroupUploadState(captures);
  const hasMixedStates = captures.some(
    capture => capture.uploadState !== groupUploadState,
  );

  return (
    <CaptureCard captures={captures}>
      <Row
        gap={spacing.xs}
        justify="space-between"
        isWrapping
        style={styles.heading}
      >
        <Column gap={0}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption">{subtitle}</Text>
        </Column>
        <UploadStatus uploadState={groupUploadState} />
      </Row>
      <View style={styles.grid}>
        {captures.map((capture, index) => (
          <Touchable
            key={capture.id}
            aria-label={`Open ${CAPTURE_NOUNS[capture.kind]} ${index + 1}`}
            style={styles.cell}
            onPress={() => onOpen(capture)}
          >
            <Thumbnail capture={capture} />
            {isHiddenPhoto(capture) && (
              <View style={[styles.marker, styles.hiddenMarker]}>
                <Icon name="eye-off-outline" size={14} color="textMuted" />
              </View>
            )}
            {hasMixedStates && capture.uploadState !== 'done' && (
              <UploadIcon
                uploadState={capture.uploadState}
                size={14}
                style={[styles.marker, styles.uploadMarker]}
              />
            )}
          </Touchable>
        ))}
      </View>
    </CaptureCard>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  heading: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gap },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.gap,
    paddingTop: spacing.xs,
  },
  cell: { width: '25%', padding: spacing.xs },
  marker: {
    position: 'absolute',
    bottom: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  hiddenMarker: { left: spacing.sm },
  uploadMarker: { right: spacing.sm },
}));
