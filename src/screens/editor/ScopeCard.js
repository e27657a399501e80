import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

const PREVIEW_LINE_COUNT = 4;

/** The start of the scope of work; a press edits it. */
export const ScopeCard = memo(function ScopeCard({ estimateId, scopeText }) {
  const navigation = useNavigation();
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('ScopeForm', { estimateId })}
    >
      <Row justify="space-between">
        <Text variant="bodyStrong">Scope of work</Text>
        <Icon name="pencil-outline" color="primary" />
      </Row>
      <Text
        color={scopeText ? 'text' : 'textMuted'}
        numberOfLines={PREVIEW_LINE_COUNT}
      >
        {scopeText || 'Tell your client what the job covers.'}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
