import { StyleSheet } from 'react-native';
import { IconCircle } from '../../components/IconCircle';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { spacing } from '../../theme';

/** @param {{icon: string, tone: import('../../theme/colors').Tone, title: string, message: string}} props */
export function StatusHeading({ icon, tone, title, message }) {
  useAnnouncement(title);
  return (
    <Column gap={spacing.xs} style={styles.heading}>
      <IconCircle icon={icon} tone={tone} size={88} style={styles.picture} />
      <Text role="heading" variant="metric" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.gutter, paddingBottom: spacing.sm },
  picture: { alignSelf: 'center', marginBottom: spacing.gap },
});
