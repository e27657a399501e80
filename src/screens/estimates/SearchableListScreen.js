import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { CardList } from '../../components/CardList';
import { NoResults } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SkeletonRows } from '../../components/Skeleton';
import { useAsyncAction } from '../../store/useAsyncAction';
import { selectAreListsLoaded, synchronize } from '../../store/syncStatus';
import { showErrorToast } from '../forms/showErrorToast';
import { SyncBanner } from '../syncStatus/SyncBanner';

const NO_RECORDS = [];

/**
 * A drawer section that lists synced records: search, pull to refresh, and the loading and
 * no-results states. Other props go to the Screen.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.searchPlaceholder
 * @param {string} props.query
 * @param {(query: string) => void} props.onChangeQuery
 * @param {() => void} props.onShowAll
 * @param {Array<{id: string}>} props.records those that match `query`
 * @param {(record: object) => import('react').ReactNode} props.renderRow
 * @param {import('react').ReactNode} [props.filters]
 * @param {import('react').ReactElement} props.emptyState shown without records and without a query
 * @param {{label: string, onPress: () => void} | false} props.createAction the floating button
 */
export function SearchableListScreen({
  title,
  searchPlaceholder,
  query,
  onChangeQuery,
  onShowAll,
  records,
  renderRow,
  filters,
  emptyState,
  createAction,
  ...screenProps
}) {
  const dispatch = useDispatch();
  const isLoaded = useSelector(selectAreListsLoaded);
  const refresh = useAsyncAction(() =>
    dispatch(synchronize()).catch(showErrorToast),
  );
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToTop();
  }, [query]);

  const loadedEmptyState = query.trim() ? (
    <NoResults query={query} onClear={onShowAll} />
  ) : (
    emptyState
  );
  return (
    <Screen
      title={title}
      leading="menu"
      isScrollable={false}
      extension={
        <SearchField
          placeholder={searchPlaceholder}
          value={query}
          onChangeText={onChangeQuery}
        />
      }
      {...screenProps}
    >
      <CardList
        ref={listRef}
        data={isLoaded ? records : NO_RECORDS}
        renderRow={renderRow}
        header={
          <>
            <SyncBanner />
            {filters}
          </>
        }
        emptyState={isLoaded ? loadedEmptyState : <SkeletonRows rowCount={6} />}
        hasFloatingButton
        refreshing={refresh.isPending}
        onRefresh={refresh.run}
      />
      {createAction && (
        <FloatingButton
          title={createAction.label}
          onPress={createAction.onPress}
        />
      )}
    </Screen>
  );
}
