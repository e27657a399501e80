import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { RowsCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { formatCount } from '../../domain/format';
import { selectCaptures } from '../../store/captures';
import { useEstimateRecords } from '../estimateDetail/useEstimateRecords';

/** Names the job and its client, and opens its captures. */
export const JobCard = memo(function JobCard({ estimateId }) {
  const navigation = useNavigation();
  const { estimate, client } = useEstimateRecords(estimateId);
  const captureCount = useSelector(
    state => selectCaptures(state, estimateId).length,
  );
  const captureSummary =
    captureCount > 0 ? formatCount(captureCount, 'capture') : 'No captures';
  return (
    <RowsCard>
      <ListRow
        title={estimate.title}
        subtitle={`${client.name} · ${captureSummary}`}
        numberOfLines={2}
        onPress={() =>
          navigation.navigate('Capture', { estimateId }, { pop: true })
        }
      />
    </RowsCard>
  );
});
