import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

/** @param {{title: string, trailing?: import('react').ReactNode}} props */
export function SectionHeading({ title, trailing, style }) {
  return (
    <Row gap={spacing.sm} justify="space-between" isWrapping style={style}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
