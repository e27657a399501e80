import { useEffect, useRef, useState } from 'react';
import { NoResults } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SearchResults } from './SearchResults';

/**
 * A drawer section that lists synced records: search, pull to refresh, and the loading and
 * no-results states. Other props go to the Screen.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.searchPlaceholder
 * @param {(query: string) => Array<{id: string}>} props.search made by `createSearch`
 * @param {(record: object) => import('react').ReactNode} props.renderRow
 * @param {import('react').ReactNode} [props.filters]
 * @param {() => void} [props.onClearFilters]
 * @param {import('react').ReactElement} props.emptyState shown without records and without a query
 * @param {{label: string, onPress: () => void} | false} props.createAction the floating button
 */
export function SearchableListScreen({
  searchPlaceholder,
  search,
  renderRow,
  filters,
  onClearFilters,
  emptyState,
  createAction,
  ...screenProps
}) {
  const [query, setQuery] = useState('');
  const [isTyping, setIsTyping] = useState(false);
  const listRef = useRef(null);
  const records = search(query);

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [query]);

  function startTyping() {
    listRef.current.scrollToTop({ animated: false });
    setIsTyping(true);
  }

  function showAll() {
    setQuery('');
    onClearFilters?.();
  }

  return (
    <Screen
      leading="menu"
      isScrollable={false}
      extension={
        <SearchField
          placeholder={searchPlaceholder}
          value={query}
          onChangeText={setQuery}
          onFocus={startTyping}
          onBlur={() => setIsTyping(false)}
        />
      }
      {...screenProps}
    >
      <SearchResults
        ref={listRef}
        records={records}
        isTyping={isTyping}
        renderRow={renderRow}
        filters={filters}
        emptyState={
          records.length === 0 && query.trim() ? (
            <NoResults query={query} onClear={showAll} />
          ) : (
            emptyState
          )
        }
      />
      {createAction && !isTyping && (
        <FloatingButton
          title={createAction.label}
          onPress={createAction.onPress}
        />
      )}
    </Screen>
  );
}
