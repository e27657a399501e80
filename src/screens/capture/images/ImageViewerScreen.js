import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { ErrorState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Spinner } from '../../../components/Spinner';
import { Row } from '../../../components/Stack';
import { SwitchRow } from '../../../components/SwitchRow';
import { filterCapturesByKind } from '../../../domain/captures';
import { selectCaptures, updateCapture } from '../../../store/captures';
import { describeError } from '../../../store/errors';
import { useCaptureUri } from '../../../store/media';
import { makeStyles, spacing } from '../../../theme';
import { CaptureDetailScreen } from '../CaptureDetailScreen';
import { UploadBadge } from '../cards/UploadStatus';
import { useCaptureRoute } from '../useCaptureRoute';
import { useDispatchWithToast } from '../useDispatchWithToast';
import { ZoomableImage } from './ZoomableImage';

const TITLE_NOUNS = { photo: 'Photo', document: 'Page' };

function CaptureImage({ capture, ...imageProps }) {
  const styles = useStyles();
  const { uri, error, reload } = useCaptureUri(capture);
  if (uri) {
    return <ZoomableImage uri={uri} {...imageProps} />;
  }
  return (
    <View style={styles.placeholder}>
      {error ? (
        <ErrorState
          title="Couldn’t load this picture"
          message={describeError(error)}
          onRetry={reload}
        />
      ) : (
        <Spinner color="onHeader" size="large" />
      )}
    </View>
  );
}

/** Route params: `{estimateId, captureId}`. Pages through the captures of that kind. */
export function ImageViewerScreen({ navigation, route }) {
  const styles = useStyles();
  const dispatchWithToast = useDispatchWithToast();
  const {
    estimateId,
    capture: openedCapture,
    isReadOnly,
  } = useCaptureRoute(route);
  const captures = useSelector(state => selectCaptures(state, estimateId));
  const images = filterCapturesByKind(captures, openedCapture.kind);
  const [requestedIndex, setRequestedIndex] = useState(() =>
    images.findIndex(({ id }) => id === openedCapture.id),
  );

  // Removing an image shows its successor, or its predecessor if it was the last.
  const index = Math.max(0, Math.min(requestedIndex, images.length - 1));
  const capture = images[index] ?? openedCapture;
  const noun = TITLE_NOUNS[capture.kind];
  const title =
    images.length > 1 ? `${noun} ${index + 1} of ${images.length}` : noun;
  const moveBy = step => setRequestedIndex(index + step);

  function closeIfEmptied() {
    if (images.length <= 1) {
      navigation.goBack();
    }
  }

  function setShowOnProposal(showOnProposal) {
    dispatchWithToast(
      updateCapture({ id: capture.id, fields: { showOnProposal } }),
    );
  }

  const footer = (
    <>
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label="Previous"
          tone="primary"
          isDisabled={index === 0}
          onPress={() => moveBy(-1)}
        />
        <UploadBadge uploadState={capture.uploadState} />
        <IconButton
          icon="chevron-right"
          label="Next"
          tone="primary"
          isDisabled={index >= images.length - 1}
          onPress={() => moveBy(1)}
        />
      </Row>
      {capture.kind === 'photo' && (
        <SwitchRow
          title="Show on proposal"
          subtitle={
            capture.showOnProposal
              ? 'Your client sees this photo'
              : 'Only your team sees this photo'
          }
          isOn={capture.showOnProposal}
          isDisabled={isReadOnly}
          style={styles.switchRow}
          onChange={setShowOnProposal}
        />
      )}
    </>
  );

  return (
    <CaptureDetailScreen
      title={title}
      leading="close"
      capture={capture}
      isReadOnly={isReadOnly}
      isScrollable={false}
      contentStyle={styles.stage}
      footer={footer}
      onRemoved={closeIfEmptied}
    >
      {images.length > 0 && (
        <CaptureImage
          key={capture.id}
          capture={capture}
          label={title}
          onSwipe={moveBy}
        />
      )}
    </CaptureDetailScreen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { backgroundColor: colors.scrim },
  placeholder: { flex: 1, justifyContent: 'center', padding: spacing.gutter },
  switchRow: { marginHorizontal: -spacing.gap, marginBottom: -spacing.sm },
}));
