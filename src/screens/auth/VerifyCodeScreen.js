import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAsyncAction } from '../../store/useAsyncAction';
import { describeError } from '../../store/errors';
import { requestSignInCode, verifySignInCode } from '../../store/session';
import { fonts, spacing } from '../../theme';

const CODE_LENGTH = 6;
// A new code replaces the last one, so a hasty second request would void the e-mail on its way.
const RESEND_DELAY_SEC = 30;

function useCountdown(durationSec) {
  const [remainingSec, setRemainingSec] = useState(durationSec);
  const [startTime, setStartTime] = useState(Date.now);
  const isRunning = remainingSec > 0;

  // Reads the clock, because timers pause while the user is in their mail app.
  useEffect(() => {
    if (isRunning) {
      const getElapsedSec = () => Math.round((Date.now() - startTime) / 1000);
      const timer = setInterval(
        () => setRemainingSec(Math.max(durationSec - getElapsedSec(), 0)),
        1000,
      );
      return () => clearInterval(timer);
    }
  }, [durationSec, isRunning, startTime]);

  function restart() {
    setStartTime(Date.now());
    setRemainingSec(durationSec);
  }

  return { remainingSec, restart };
}

export function VerifyCodeScreen({ route }) {
  const { email } = route.params;
  const dispatch = useDispatch();
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const [isResent, setIsResent] = useState(false);
  const { remainingSec, restart } = useCountdown(RESEND_DELAY_SEC);

  const verification = useAsyncAction(digits =>
    dispatch(verifySignInCode({ email, code: digits })),
  );
  const resend = useAsyncAction(async () => {
    verification.clearError();
    await dispatch(requestSignInCode(email));
    setCode('');
    setIsResent(true);
    restart();
  });

  function submitCode(digits) {
    resend.clearError();
    setIsResent(false);
    setIsIncomplete(digits.length < CODE_LENGTH);
    if (digits.length === CODE_LENGTH) {
      verification.run(digits);
    }
  }

  function changeCode(text) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code) {
      return;
    }
    setCode(digits);
    setIsIncomplete(false);
    verification.clearError();
    if (digits.length === CODE_LENGTH) {
      submitCode(digits);
    }
  }

  const isCodeWrong = verification.error?.code === 'invalid_code';
  const wrongCodeMessage = isCodeWrong
    ? describeError(verification.error)
    : undefined;
  const requestError =
    resend.error ?? (isCodeWrong ? null : verification.error);

  return (
    <Screen title="Sign in" contentStyle={styles.content}>
      <IconCircle icon="email-check-outline" size={56} />
      <Column gap={spacing.xs}>
        <Text role="heading" variant="metric">
          Check your e-mail
        </Text>
        <Text color="textMuted">
          We sent a code, good for 10 minutes, to{'\n'}
          <Text variant="bodyStrong">{email}</Text>
        </Text>
      </Column>
      <TextField
        label="Six-digit code"
        value={code}
        error={isIncomplete ? 'Enter all six digits.' : wrongCodeMessage}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        inputStyle={styles.code}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
      />
      {requestError && (
        <Notice tone="danger" message={describeError(requestError)} />
      )}
      {isResent && (
        <Notice
          tone="success"
          message="We sent a new code. The last one no longer works."
        />
      )}
      <Column gap={spacing.xs}>
        <Button
          title="Sign in"
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
        <Button
          title={
            remainingSec > 0
              ? `Send a new code in ${remainingSec} s`
              : 'Send a new code'
          }
          variant="text"
          isDisabled={remainingSec > 0}
          isLoading={resend.isPending}
          onPress={resend.run}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter, padding: spacing.lg },
  code: {
    minHeight: 62,
    fontFamily: fonts.bold,
    fontSize: 28,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
