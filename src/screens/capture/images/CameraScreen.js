import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import {
  filterCapturesByKind,
  getCaptureAllowance,
  MAX_PHOTO_COUNT,
} from '../../../domain/captures';
import { selectCaptures } from '../../../store/captures';
import { useDevice } from '../../../store/deviceContext';
import { describeError } from '../../../store/errors';
import { useAsyncAction } from '../../../store/useAsyncAction';
import { makeStyles, radii, sizes, spacing } from '../../../theme';
import { openCapture } from '../cards/CaptureList';
import { addImage } from './addImage';
import { Thumbnail } from './Thumbnail';

/** Route params: `{estimateId}`. Each photo is saved as it is taken. */
export function CameraScreen({ navigation, route }) {
  const { estimateId } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const { CameraView, images } = useDevice();
  const captures = useSelector(state => selectCaptures(state, estimateId));
  const camera = useRef(null);
  const [cameraStatus, setCameraStatus] = useState('starting');
  const [isFlashOn, setIsFlashOn] = useState(false);
  const handleReady = useCallback(() => setCameraStatus('ready'), []);
  const handleError = useCallback(() => setCameraStatus('failed'), []);
  const shutter = useAsyncAction(async () => {
    const { uri } = await camera.current.takePhoto();
    await dispatch(addImage(images, { estimateId, kind: 'photo', uri }));
  });

  const photos = filterCapturesByKind(captures, 'photo');
  const lastPhoto = photos[photos.length - 1];
  const { remainingCount, limitMessage } = getCaptureAllowance(
    captures,
    'photo',
  );
  const canTakePhoto =
    cameraStatus === 'ready' && remainingCount > 0 && !shutter.isPending;

  function reviewLastPhoto() {
    setCameraStatus('starting');
    openCapture(navigation, lastPhoto);
  }

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Row justify="space-between" style={styles.topBar}>
        <IconButton
          icon="close"
          label="Close camera"
          color="onHeader"
          onPress={() => navigation.goBack()}
        />
        <Text
          role="heading"
          aria-live="polite"
          variant="title"
          color="onHeader"
          isTabular
        >
          {photos.length} of {MAX_PHOTO_COUNT} photos
        </Text>
        <IconButton
          icon={isFlashOn ? 'flash' : 'flash-off'}
          label={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
          color={isFlashOn ? 'chalk' : 'onHeader'}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      </Row>
      <View style={styles.viewfinder}>
        {isFocused && cameraStatus !== 'failed' && (
          <CameraView
            ref={camera}
            isFlashOn={isFlashOn}
            onReady={handleReady}
            onError={handleError}
            style={styles.viewfinder}
          />
        )}
        <View style={styles.notices}>
          {cameraStatus === 'failed' && (
            <Notice
              tone="danger"
              message="The camera isn’t available. Another app may be using it."
              action={{
                label: 'Retry',
                onPress: () => setCameraStatus('starting'),
              }}
            />
          )}
          {shutter.error && (
            <Notice
              tone="danger"
              title="That photo wasn’t saved."
              message={describeError(shutter.error)}
            />
          )}
          {remainingCount === 0 && (
            <Notice tone="warning" message={limitMessage} />
          )}
        </View>
      </View>
      <Row style={styles.controls}>
        <View style={styles.side}>
          {lastPhoto && (
            <Touchable
              aria-label="Review last photo"
              style={styles.lastPhoto}
              onPress={reviewLastPhoto}
            >
              <Thumbnail capture={lastPhoto} />
            </Touchable>
          )}
        </View>
        <Touchable
          aria-label="Take photo"
          isDisabled={!canTakePhoto}
          style={styles.shutterRing}
          onPress={() => shutter.run()}
        >
          <View
            style={[styles.shutter, !canTakePhoto && styles.disabledShutter]}
          />
        </Touchable>
        <View style={styles.side}>
          <Button
            title="Done"
            variant="onHeader"
            isCompact
            style={styles.done}
            onPress={() => navigation.goBack()}
          />
        </View>
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.scrim },
  topBar: { minHeight: sizes.headerBar, paddingHorizontal: 6 },
  viewfinder: { flex: 1 },
  notices: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: spacing.gutter,
    gap: spacing.sm,
  },
  controls: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
  side: { flex: 1 },
  lastPhoto: { width: sizes.control },
  shutterRing: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.onHeader,
    borderRadius: radii.pill,
  },
  shutter: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.onHeader,
  },
  disabledShutter: { opacity: 0.4 },
  done: { alignSelf: 'flex-end' },
}));
