import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ChipGroup } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ESTIMATE_FILTERS } from '../../domain/statuses';
import { selectEstimates } from '../../store/estimates';
import { EstimateRow } from './EstimateRow';
import { SearchableListScreen } from './SearchableListScreen';
import { useEstimateSearch } from './useEstimateSearch';

const FILTER_OPTIONS = Object.entries(ESTIMATE_FILTERS).map(
  ([value, { label }]) => ({ value, label }),
);

const EMPTY_FILTER_MESSAGES = {
  drafts: 'Estimates you haven’t sent yet show up here.',
  sent: 'Proposals waiting for a client’s answer show up here.',
  accepted: 'Jobs you’ve won show up here until they’re paid in full.',
  awaitingPayment: 'Jobs with an open payment request show up here.',
  paid: 'Jobs that are paid in full show up here.',
  declined: 'Proposals a client turned down show up here.',
  expired: 'Proposals that passed their date with no answer show up here.',
};

const renderRow = estimate => <EstimateRow estimate={estimate} />;

export function EstimatesScreen({ navigation, route }) {
  const [filter, setFilter] = useState(route.params?.filter ?? 'all');
  const hasEstimates = useSelector(state => selectEstimates(state).length > 0);
  const search = useEstimateSearch(filter);
  const createAction = {
    label: 'New estimate',
    onPress: () => navigation.navigate('NewEstimate'),
  };
  const clearFilter = () => setFilter('all');

  return (
    <SearchableListScreen
      title="Estimates"
      searchPlaceholder="Search client, job or number"
      search={search}
      onClearFilters={clearFilter}
      renderRow={renderRow}
      createAction={hasEstimates && createAction}
      filters={
        hasEstimates && (
          <ChipGroup
            label="Status"
            layout="scroll"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        )
      }
      emptyState={
        hasEstimates ? (
          <EmptyState
            icon="filter-variant"
            tone="neutral"
            title="Nothing here right now"
            message={EMPTY_FILTER_MESSAGES[filter]}
            action={{ label: 'Show all', onPress: clearFilter }}
          />
        ) : (
          <EmptyState
            icon="file-document-edit-outline"
            title="No estimates yet"
            message="Talk through a job or type a few lines, and leave with the estimate done."
            action={createAction}
          />
        )
      }
    />
  );
}
