import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Avatar } from '../../components/Avatar';
import { RowsCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { summarizeCaptures } from '../../domain/captures';
import { formatShortDate, getToday } from '../../domain/dates';
import { formatCount } from '../../domain/format';
import { isAwaitingDecision } from '../../domain/statuses';
import { selectCaptures } from '../../store/captures';
import { selectLineItems } from '../../store/lineItems';
import { ScopeSheet } from './ScopeSheet';

/** Links to what the estimate is made of, and to its client. */
export function JobCard({ records: { business, client, estimate } }) {
  const navigation = useNavigation();
  const itemCount = useSelector(
    state => selectLineItems(state, estimate.id).length,
  );
  const captures = useSelector(state => selectCaptures(state, estimate.id));
  const [isScopeVisible, setIsScopeVisible] = useState(false);

  const scopeSummary = [
    formatCount(itemCount, 'item'),
    estimate.version > 1 && `version ${estimate.version}`,
    isAwaitingDecision(estimate) &&
      `valid until ${formatShortDate(estimate.validUntil, getToday(business.timeZone))}`,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      <RowsCard>
        <ListRow
          icon="file-document-outline"
          title="Scope and items"
          subtitle={scopeSummary}
          onPress={() => setIsScopeVisible(true)}
        />
        {captures.length > 0 && (
          <ListRow
            icon="image-multiple-outline"
            title="Job notes and photos"
            subtitle={summarizeCaptures(captures)}
            onPress={() =>
              navigation.navigate('Capture', { estimateId: estimate.id })
            }
          />
        )}
        <ListRow
          leading={<Avatar name={client.name} />}
          title={client.name}
          subtitle={client.jobAddress ?? client.email ?? client.phone}
          numberOfLines={2}
          onPress={() =>
            navigation.navigate('ClientDetail', { clientId: client.id })
          }
        />
      </RowsCard>
      <ScopeSheet
        estimate={estimate}
        isVisible={isScopeVisible}
        onClose={() => setIsScopeVisible(false)}
      />
    </>
  );
}
