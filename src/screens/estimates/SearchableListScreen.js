import { useRef, useState } from 'react';
import { FloatingButton } from '../../components/FloatingButton';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { createValueStore, useStoreValue } from '../../store/valueStore';
import { SearchResults } from './SearchResults';

function QueryField({ queryStore, ...fieldProps }) {
  return <SearchField value={useStoreValue(queryStore)} {...fieldProps} />;
}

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
  const [queryStore] = useState(() => createValueStore(''));
  const [isTyping, setIsTyping] = useState(false);
  const listRef = useRef(null);
  const scrollToTop = () => listRef.current.scrollToTop({ animated: false });

  function startTyping() {
    scrollToTop();
    setIsTyping(true);
  }

  function setQuery(query) {
    queryStore.setValue(query);
    if (!isTyping) {
      scrollToTop();
    }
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
        <QueryField
          placeholder={searchPlaceholder}
          queryStore={queryStore}
          onChangeText={setQuery}
          onFocus={startTyping}
          onBlur={() => setIsTyping(false)}
        />
      }
      {...screenProps}
    >
      <SearchResults
        ref={listRef}
        queryStore={queryStore}
        search={search}
        isTyping={isTyping}
        renderRow={renderRow}
        filters={filters}
        emptyState={emptyState}
        onClear={showAll}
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
