import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { retryCaptureUpload } from '../../../store/captures';
import { makeStyles, spacing } from '../../../theme';
import { useDispatchWithToast } from '../useDispatchWithToast';

/** A strip along a card's lower edge. @param {{message: string, retryLabel: string, onRetry: () => void}} props */
export function FailureStrip({ message, retryLabel, onRetry }) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <Text variant="captionStrong" color="danger" style={styles.message}>
        {message}
      </Text>
      <Button
        title="Retry"
        aria-label={retryLabel}
        variant="dangerText"
        icon="refresh"
        onPress={onRetry}
      />
    </View>
  );
}

/** The card of one or more `captures`, which offers Retry while any has failed to upload. */
export function CaptureCard({ captures, children }) {
  const dispatchWithToast = useDispatchWithToast();
  const failedCaptures = captures.filter(
    capture => capture.uploadState === 'failed',
  );

  function retryUploads() {
    failedCaptures.forEach(({ id }) =>
      dispatchWithToast(retryCaptureUpload(id)),
    );
  }

  return (
    <Card isPadded={false}>
      {children}
      {failedCaptures.length > 0 && (
        <FailureStrip
          message="Saved on this phone only."
          retryLabel="Retry upload"
          onRetry={retryUploads}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    backgroundColor: colors.dangerTint,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
}));
