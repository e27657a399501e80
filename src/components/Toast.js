import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { makeStyles, radii, sizes, spacing, useColors } from '../theme';
import { Button } from './Button';
import { FontScaleLimit, MAX_BAR_FONT_SCALE } from './FontScaleLimit';
import { Icon } from './Icon';
import { Text } from './Text';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;
// Clears a floating button, or a pinned footer of two rows.
const BOTTOM_CLEARANCE = 2 * (sizes.control + spacing.gutter);
const TONE_ICONS = {
  success: 'check-circle',
  primary: 'information',
  neutral: 'information',
  warning: 'alert',
  danger: 'alert-circle',
  assistant: 'creation',
};

/**
 * Shows a toast, replacing the current one. An open sheet covers it: use a Notice there.
 * @param {{message: string, tone?: import('../theme/colors').Tone, action?: {label: string, onPress: () => void}}} toast
 */
export function showToast({ message, tone = 'success', action }) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'striped',
    visibilityTime: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    props: { message, tone, action },
  });
}

function StripedToast({ message, tone, action }) {
  const styles = useStyles();
  const backgroundColor = useColors()[tone];

  function runAction() {
    Toast.hide();
    action.onPress();
  }

  return (
    <FontScaleLimit value={MAX_BAR_FONT_SCALE}>
      <View style={styles.toast}>
        <View style={[styles.stripe, { backgroundColor }]} />
        <Icon name={TONE_ICONS[tone]} color={tone} />
        <Text role="status" variant="label" style={styles.message}>
          {message}
        </Text>
        {action ? (
          <Button
            title={action.label}
            variant="text"
            style={styles.action}
            onPress={runAction}
          />
        ) : null}
      </View>
    </FontScaleLimit>
  );
}

const TOAST_TYPES = {
  striped: ({ isVisible, props }) => isVisible && <StripedToast {...props} />,
};

/** Renders what `showToast` shows. Mount it once, after the navigator. */
export function ToastHost() {
  const bottomOffset = useSafeAreaInsets().bottom + BOTTOM_CLEARANCE;
  return (
    <Toast
      type="striped"
      config={TOAST_TYPES}
      position="bottom"
      bottomOffset={bottomOffset}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.gutter,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.button,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  stripe: { alignSelf: 'stretch', width: 6 },
  message: { flex: 1, minWidth: 0, paddingVertical: spacing.gap },
  action: { maxWidth: '45%' },
}));
