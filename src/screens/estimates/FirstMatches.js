import { memo } from 'react';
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

const MatchRows = memo(function MatchRowsView({
  records,
  isTyping,
  renderRow,
}) {
  const isTruncated = isTyping && records.length > FIRST_MATCH_COUNT;
  const listedRecords = isTruncated
    ? records.slice(0, FIRST_MATCH_COUNT - 1)
    : records;
  return (
    <>
      {listedRecords.slice(0, FIRST_MATCH_COUNT).map((record, index) => (
        // Keyed by index, so that another record reuses the row's views.
        <CardListRow
          key={index}
          isFirst={index === 0}
          isLast={index === listedRecords.length - 1}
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
  const records = search(query);
  if (records.length === 0) {
    return query.trim() ? (
      <NoResults query={query} onClear={onClear} />
    ) : (
      emptyState
    );
  }
  return (
    <MatchRows records={records} isTyping={isTyping} renderRow={renderRow} />
  );
}
