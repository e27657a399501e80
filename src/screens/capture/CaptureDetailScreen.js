import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { CAPTURE_NOUNS } from '../../domain/captures';
import { deleteCapture } from '../../store/captures';
import { describeError } from '../../store/errors';
import { useAsyncAction } from '../../store/useAsyncAction';

/**
 * The Screen of one capture, with its Remove action. Accepts the props of Screen.
 *
 * @param {object} props
 * @param {object} [props.capture] Undefined for a capture that is not saved yet.
 * @param {boolean} props.isReadOnly
 * @param {() => void} [props.onRemoved] Replaces going back.
 */
export function CaptureDetailScreen({
  capture,
  isReadOnly,
  onRemoved,
  children,
  ...screenProps
}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const noun = CAPTURE_NOUNS[capture?.kind];
  const removal = useAsyncAction(async () => {
    await dispatch(deleteCapture(capture.id));
    setIsConfirming(false);
    (onRemoved ?? navigation.goBack)();
  });
  const removeAction = {
    icon: 'trash-can-outline',
    label: `Remove ${noun}`,
    onPress: () => setIsConfirming(true),
  };

  return (
    <Screen action={capture && !isReadOnly && removeAction} {...screenProps}>
      {children}
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Remove this ${noun}?`}
        message="It’s removed from this job for good. Line items stay as they are."
        confirmLabel="Remove"
        isDestructive
        isLoading={removal.isPending}
        error={removal.error && describeError(removal.error)}
        onConfirm={() => removal.run()}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
