import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { formatLength } from '../../../domain/lengths';
import { makeStyles, spacing } from '../../../theme';

const MAX_WIDTH = 60;
const MAX_HEIGHT = 52;
const MIN_SIDE = 14;
// The widest side label, `12′ 6½″`, wraps after the feet.
const SIDE_LABEL_WIDTH = 30;

/** A floor plan drawn to proportion, with its length above and its width beside it. */
export function RoomDiagram({ lengthFt, widthFt }) {
  const styles = useStyles();
  const scale = Math.min(MAX_WIDTH / lengthFt, MAX_HEIGHT / widthFt);
  const size = {
    width: Math.max(MIN_SIDE, lengthFt * scale),
    height: Math.max(MIN_SIDE, widthFt * scale),
  };
  const labelProps = { variant: 'caption', allowFontScaling: false };
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatLength(lengthFt)} by ${formatLength(widthFt)}`}
      style={styles.diagram}
    >
      <Text
        {...labelProps}
        align="center"
        numberOfLines={1}
        style={[styles.label, styles.topLabel]}
      >
        {formatLength(lengthFt)}
      </Text>
      <View style={styles.plan}>
        <Text
          {...labelProps}
          align="right"
          style={[styles.label, styles.sideLabel]}
        >
          {formatLength(widthFt)}
        </Text>
        <View style={[styles.floor, size]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  diagram: {
    width: SIDE_LABEL_WIDTH + spacing.xs + MAX_WIDTH,
    marginLeft: -spacing.sm,
    gap: 2,
  },
  label: { fontSize: 12, lineHeight: 15 },
  topLabel: { alignSelf: 'flex-end', width: MAX_WIDTH },
  sideLabel: { width: SIDE_LABEL_WIDTH },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  floor: {
    borderWidth: 1.5,
    borderColor: colors.primary,
    borderRadius: 2,
    backgroundColor: colors.primaryTint,
  },
}));
