import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { spacing } from '../../theme';
import { useContactActions } from './useContactActions';

const FIELD_LABELS = {
  phone: 'Phone',
  email: 'E-mail',
  jobAddress: 'Job address',
  notes: 'Notes',
};

/** A client's details, under a button for each way to reach them. */
export function ClientContact({ client }) {
  const { callClient, textClient, emailClient, openJobMap } =
    useContactActions();
  const actions = [
    { label: 'Call', icon: 'phone-outline', field: 'phone', open: callClient },
    {
      label: 'Text',
      icon: 'message-text-outline',
      field: 'phone',
      open: textClient,
    },
    {
      label: 'E-mail',
      icon: 'email-outline',
      field: 'email',
      open: emailClient,
    },
    {
      label: 'Map',
      icon: 'map-marker-outline',
      field: 'jobAddress',
      open: openJobMap,
    },
  ];
  return (
    <Column style={styles.contact}>
      <Row gap={spacing.sm} align="stretch">
        {actions
          .filter(({ field }) => client[field])
          .map(({ label, icon, open }) => (
            <Tile
              key={label}
              label={label}
              icon={icon}
              onPress={() => open(client)}
            />
          ))}
      </Row>
      <Card>
        {Object.entries(FIELD_LABELS)
          .filter(([field]) => client[field])
          .map(([field, label]) => (
            <Column key={field} gap={0}>
              <Text variant="caption">{label}</Text>
              <Text selectable>{client[field]}</Text>
            </Column>
          ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({ contact: { marginVertical: spacing.xs } });
