import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { describeError } from '../../store/errors';
import { signOut } from '../../store/session';
import {
  retryFirstSync,
  selectFirstSyncProgress,
  selectIsOnline,
  selectSyncErrorCode,
  selectUnsentChangeCount,
} from '../../store/syncStatus';
import { useAsyncAction } from '../../store/useAsyncAction';

function describeState(isOnline, errorCode) {
  if (!isOnline && errorCode !== 'storage_failed') {
    return {
      icon: 'cloud-off-outline',
      tone: 'warning',
      title: 'Needs a connection',
      message: 'Your jobs will finish downloading when you’re back online.',
    };
  }
  if (errorCode) {
    return {
      icon: 'cloud-alert-outline',
      tone: 'danger',
      title: 'Couldn’t get your jobs',
      message: describeError({ code: errorCode }),
    };
  }
  return {
    icon: 'cloud-download-outline',
    title: 'Getting your jobs',
    message: 'This happens once. After that, they’re here even with no signal.',
  };
}

/** Shown from sign-in until the phone holds the whole business. */
export function FirstSyncScreen() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const progress = useSelector(selectFirstSyncProgress);
  const errorCode = useSelector(selectSyncErrorCode);
  const unsentCount = useSelector(selectUnsentChangeCount);
  const retry = useAsyncAction(() => dispatch(retryFirstSync()));
  const leave = useAsyncAction(() => dispatch(signOut()));

  // A database that failed to open may hold unsent changes, which signing out would erase.
  const isStorageFailure = errorCode === 'storage_failed';
  const canSignOut = unsentCount === 0 && !isStorageFailure;
  const canRetry = isStorageFailure || (errorCode && isOnline);

  return (
    <Screen title="Chalkline" leading="none" contentStyle={styles.content}>
      <EmptyState {...describeState(isOnline, errorCode)}>
        {canRetry ? (
          <Button
            title="Retry"
            isLoading={retry.isPending}
            onPress={retry.run}
          />
        ) : (
          <>
            <ProgressBar label="Download progress" progress={progress} />
            <Text variant="caption" align="center" isTabular>
              {Math.floor(progress * 100)}%
            </Text>
          </>
        )}
      </EmptyState>
      {canSignOut ? (
        <Button title="Sign out" variant="text" onPress={leave.run} />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
