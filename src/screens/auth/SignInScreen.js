import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { EMAIL_FIELD_PROPS } from '../../components/fieldProps';
import { FormField } from '../../components/FormField';
import { HeaderSurface } from '../../components/Header';
import { Mark } from '../../components/Mark';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../store/useAsyncAction';
import { normalizeEmail } from '../../domain/parse';
import { createEmailRules } from '../../domain/validation';
import { describeError } from '../../store/errors';
import {
  requestSignInCode,
  selectLastEmail,
  selectSessionNotice,
} from '../../store/session';
import { makeStyles, radii, spacing } from '../../theme';

const FIELD_AND_BUTTON_HEIGHT = 120;
const EMAIL_RULES = createEmailRules({
  required: 'Enter your e-mail address.',
});

export function SignInScreen({ navigation }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const sessionNotice = useSelector(selectSessionNotice);
  const lastEmail = useSelector(selectLastEmail);
  const form = useForm({ defaultValues: { email: lastEmail ?? '' } });

  const codeRequest = useAsyncAction(async values => {
    const email = normalizeEmail(values.email);
    await dispatch(requestSignInCode(email));
    navigation.navigate('VerifyCode', { email });
  });
  const submit = form.handleSubmit(codeRequest.run);

  return (
    <Screen
      header={<HeaderSurface isRounded={false} />}
      caretClearance={FIELD_AND_BUTTON_HEIGHT}
      contentStyle={styles.content}
    >
      <View style={styles.hero}>
        <Mark />
        <Text variant="amount" color="onHeader" style={styles.name}>
          Chalkline
        </Text>
        <Text color="onHeaderMuted" style={styles.tagline}>
          Walk the job. Send the estimate.{'\n'}Know what you’ll be paid.
        </Text>
      </View>
      <Column gap={spacing.gutter} style={styles.form}>
        <Text role="heading" variant="metric">
          Sign in
        </Text>
        {sessionNotice && !codeRequest.error ? (
          <Notice
            tone="warning"
            message={describeError({ code: sessionNotice })}
          />
        ) : null}
        <FormField
          {...EMAIL_FIELD_PROPS}
          control={form.control}
          name="email"
          rules={EMAIL_RULES}
          label="Work e-mail"
          placeholder="you@company.com"
          autoComplete="email"
          enterKeyHint="send"
          onSubmitEditing={submit}
        />
        {codeRequest.error && (
          <Notice tone="danger" message={describeError(codeRequest.error)} />
        )}
        <Button
          title="E-mail me a code"
          isLoading={codeRequest.isPending}
          onPress={submit}
        />
        <Text variant="caption" align="center">
          No password. New here? The same code sets you up.
        </Text>
      </Column>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  content: { gap: 0, padding: 0 },
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: 6,
    padding: spacing.lg,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.header,
  },
  name: { marginTop: spacing.gutter },
  tagline: { fontSize: 17, lineHeight: 25 },
  form: { flexGrow: 1.5, padding: spacing.lg },
}));
