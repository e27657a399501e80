import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** @param {{message?: string}} props renders nothing without a `message` */
export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Row gap={spacing.xs} align="flex-start">
      <Icon name="alert-circle" size={16} color="danger" style={styles.icon} />
      <Text
        role="alert"
        variant="caption"
        color="danger"
        style={styles.message}
      >
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { marginTop: 1 },
  message: { flex: 1 },
});
