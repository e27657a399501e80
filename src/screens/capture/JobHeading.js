import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme';

/**
 * The job's title, client and address, under the header's title.
 *
 * @param {{estimate: object, client: object, onEdit?: (() => void) | false}} props
 */
export function JobHeading({ estimate, client, onEdit }) {
  const street = client.jobAddress?.split(/[,\n]/)[0];
  const Container = onEdit ? Touchable : View;
  const buttonProps = onEdit && {
    accessibilityHint: 'Edits the title and client',
    onPress: onEdit,
  };
  return (
    <Container style={styles.heading} {...buttonProps}>
      <Column gap={0} isFlexible>
        <Text
          variant="heading"
          color="onHeader"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {estimate.title}
        </Text>
        <Text
          color="onHeaderMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {[client.name, street].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {onEdit && <Icon name="pencil-outline" size={20} color="onHeaderMuted" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    marginTop: -spacing.xs,
  },
});
