import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Column } from './Stack';
import { Text } from './Text';

/**
 * A card with a picture, one sentence and one action; `children` go under the action.
 * @param {object} props
 * @param {string} props.icon
 * @param {import('../theme/colors').Tone} [props.tone]
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {{label: string, onPress: () => void}} [props.action] may hold other Button props
 */
export function EmptyState({ icon, tone, title, message, action, children }) {
  const { label, ...buttonProps } = action ?? {};
  return (
    <Card style={styles.card}>
      <IconCircle icon={icon} tone={tone} size={72} style={styles.picture} />
      <Column gap={spacing.xs}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action ? (
        <Button
          title={label}
          variant="outline"
          style={styles.action}
          {...buttonProps}
        />
      ) : null}
      {children}
    </Card>
  );
}

/** @param {{title?: string, message: string, onRetry?: () => void}} props */
export function ErrorState({
  title = 'Something went wrong',
  onRetry,
  ...stateProps
}) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
      {...stateProps}
    />
  );
}

/** @param {{query: string, onClear: () => void}} props */
export function NoResults({ query, onClear, ...stateProps }) {
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title="No matches"
      message={`Nothing matches “${query.trim()}”. Check the spelling or try fewer words.`}
      action={{ label: 'Show all', onPress: onClear }}
      {...stateProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 22 },
  picture: { alignSelf: 'center' },
  action: { marginTop: spacing.xs },
});
