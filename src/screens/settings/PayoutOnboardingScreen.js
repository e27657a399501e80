import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/EmptyState';
import { FieldError } from '../../components/FieldError';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { Row } from '../../components/Stack';
import { showToast } from '../../components/Toast';
import { useAsyncAction } from '../../store/useAsyncAction';
import {
  refreshPayoutStatus,
  selectBusiness,
  startPayoutOnboarding,
} from '../../store/business';
import { useDevice } from '../../store/deviceContext';
import { describeError } from '../../store/errors';
import { spacing } from '../../theme';
import { useRequest } from '../forms/useRequest';

/** The processor's own onboarding page. It closes itself once the server reports `payoutReady`. */
export function PayoutOnboardingScreen({ navigation }) {
  const dispatch = useDispatch();
  const { WebView, links } = useDevice();
  const { payoutReady } = useSelector(selectBusiness);
  const {
    data: link,
    error,
    reload,
    reportError,
  } = useRequest(startPayoutOnboarding);

  useEffect(() => {
    if (payoutReady) {
      showToast({ message: 'Payouts are ready' });
      navigation.goBack();
    }
  }, [navigation, payoutReady]);

  // A link works once, and the web view has used this one.
  const browser = useAsyncAction(async () => {
    const { url } = await dispatch(startPayoutOnboarding());
    await links.openBrowser(url);
  });

  const statusCheck = useAsyncAction(async () => {
    const business = await dispatch(refreshPayoutStatus());
    if (!business.payoutReady) {
      showToast({
        tone: 'warning',
        message:
          'Payout setup isn’t finished. Pick it up any time in Settings.',
      });
      navigation.goBack();
    }
  });

  function handleLoad(url) {
    if (url.startsWith(link.returnUrl)) {
      statusCheck.run();
    }
  }

  const actionError = browser.error ?? statusCheck.error;
  return (
    <Screen
      title="Set up payouts"
      leading="close"
      isScrollable={false}
      footer={
        <>
          <FieldError message={actionError && describeError(actionError)} />
          <Row justify="space-between" gap={0} isWrapping>
            <Button
              title="Do this later"
              variant="text"
              onPress={() => navigation.goBack()}
            />
            <Button
              title="Open in browser"
              icon="open-in-new"
              variant="text"
              isLoading={browser.isPending}
              onPress={browser.run}
            />
          </Row>
        </>
      }
    >
      {link ? (
        <WebView
          source={{ url: link.url }}
          accessibilityLabel="Payout setup"
          onLoad={handleLoad}
          onError={reportError}
          style={styles.page}
        />
      ) : (
        <View style={styles.placeholder}>
          {error ? (
            <ErrorState
              title="Payout setup didn’t open"
              message={describeError(error)}
              onRetry={reload}
            />
          ) : (
            <SkeletonRows />
          )}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  placeholder: { padding: spacing.gutter },
});
