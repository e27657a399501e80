import { Image, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useCaptureUri } from '../../../store/media';
import { makeStyles, radii } from '../../../theme';

/** A square crop of a photo or a document page, which fills its parent's width. */
export function Thumbnail({ capture, style }) {
  const styles = useStyles();
  const { uri, error } = useCaptureUri(capture);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri ? (
        <Image source={{ uri }} resizeMethod="resize" style={styles.image} />
      ) : (
        <Icon
          name={error ? 'image-off-outline' : 'image-outline'}
          color="textMuted"
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.neutralTint,
    overflow: 'hidden',
  },
  image: { width: '100%', height: '100%' },
}));
