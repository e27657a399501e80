import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Notice } from '../../components/Notice';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { describeError } from '../../store/errors';
import { makeStyles, radii, spacing } from '../../theme';
import { describeRecord } from './describeChanges';

/** One record in the sync sheet. `error` is why the last action on it failed. */
export function ReviewCard({
  entity,
  record,
  estimate,
  tone,
  error,
  children,
}) {
  const { icon, title, subtitle } = describeRecord(entity, record, estimate);
  return (
    <Card>
      <Row>
        <IconCircle icon={icon} tone={tone} size={40} />
        <Column gap={0} isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        </Column>
      </Row>
      {children}
      {error ? <Notice tone="danger" message={describeError(error)} /> : null}
    </Card>
  );
}

/** Values can be selected, so that a text can be copied before it is given up. */
export function ValueList({ items }) {
  const { list } = useStyles();
  return (
    <Column gap={spacing.sm} style={list}>
      {items.map(({ label, value }, index) => (
        <View key={index}>
          <Text variant="caption">{label}</Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
    </Column>
  );
}

/** Buttons side by side, or stacked where they do not fit. */
export function ActionRow({ children }) {
  return (
    <Row gap={spacing.sm} isWrapping>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={styles.action}>
          {child}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });

const useStyles = makeStyles(({ colors }) => ({
  list: {
    padding: spacing.gap,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
}));
