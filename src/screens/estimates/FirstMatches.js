import { memo, useMemo, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { CardListRow } from '../../components/CardList';
import { NoResults } from '../../components/EmptyState';
import { formatNumber } from '../../domain/format';
import { useStoreValue } from '../../store/valueStore';
import { spacing } from '../../theme';

/** About as many as fit above a keyboard. "Show all" counts as one. */
export const FIRST_MATCH_COUNT = 5;

const dismissKeyboard = () => Keyboard.dismiss();

/** As tall as the window: Android reports a drag, which closes the keyboard, only in a list that can scroll. */
function ShowAllButton({ recordCount }) {
  const { height } = useWindowDimensions();
  return (
    <Button
      title={`Show all ${formatNumber(recordCount)}`}
      variant="text"
      onPress={dismissKeyboard}
      style={{ height, paddingTop: spacing.xs }}
    />
  );
}

/** Returns `records` as they were when `query` was typed, before any live update. */
function useInitialRecords(query, records) {
  const [initial, setInitial] = useState({ query, records });
  if (initial.query !== query) {
    setInitial({ query, records });
  }
  return initial.records;
}

/**
 * The matches of a new query reuse the mounted rows in order. After a live update each record
 * keeps its row, so that a press in progress cannot open another record.
 */
function getRowKey({ id }, initialRecords) {
  const index = initialRecords
    .slice(0, FIRST_MATCH_COUNT)
    .findIndex(record => record.id === id);
  return index === -1 ? id : index;
}

const MatchRows = memo(function MatchRowsView({
  records,
  initialRecords,
  isTyping,
  renderRow,
}) {
  const isTruncated = isTyping && records.length > FIRST_MATCH_COUNT;
  const rowCount = isTruncated ? FIRST_MATCH_COUNT - 1 : FIRST_MATCH_COUNT;
  const lastRecord = records[(isTruncated ? rowCount : records.length) - 1];
  return (
    <>
      {records.slice(0, rowCount).map((record, index) => (
        <CardListRow
          key={getRowKey(record, initialRecords)}
          isFirst={index === 0}
          isLast={record === lastRecord}
        >
          {renderRow(record)}
        </CardListRow>
      ))}
      {isTruncated && <ShowAllButton recordCount={records.length} />}
    </>
  );
});

/**
 * The first rows of SearchResults, or its empty state. They are plain views, because FlashList
 * measures its rows and renders again after each change, which is too slow for a keystroke.
 *
 * @param {import('./SearchResults').SearchProps} props
 */
export function FirstMatches({
  queryStore,
  search,
  isTyping,
  renderRow,
  emptyState,
  onClear,
}) {
  const query = useStoreValue(queryStore);
  const records = useMemo(() => search(query), [query, search]);
  const initialRecords = useInitialRecords(query, records);
  if (records.length === 0) {
    return query.trim() ? (
      <NoResults query={query} onClear={onClear} />
    ) : (
      emptyState
    );
  }
  return (
    <MatchRows
      records={records}
      initialRecords={initialRecords}
      isTyping={isTyping}
      renderRow={renderRow}
    />
  );
}
