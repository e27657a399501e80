import { useMemo, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { CardList } from '../../components/CardList';
import { SkeletonRows } from '../../components/Skeleton';
import { selectAreListsLoaded, synchronize } from '../../store/syncStatus';
import { useAsyncAction } from '../../store/useAsyncAction';
import { showErrorToast } from '../forms/showErrorToast';
import { SyncBanner } from '../syncStatus/SyncBanner';
import { FIRST_MATCH_COUNT, FirstMatches } from './FirstMatches';

/**
 * @typedef {object} SearchProps
 * @property {import('../../store/valueStore').ValueStore<string>} queryStore
 * @property {(query: string) => Array<{id: string}>} search
 * @property {boolean} isTyping
 * @property {(record: object) => import('react').ReactNode} renderRow
 * @property {import('react').ReactElement} emptyState Shown without records and without a query.
 * @property {() => void} onClear
 */

/** A screen reader and a mouse wheel scroll without a drag. */
function dismissKeyboardIfScrolled({ nativeEvent }) {
  if (nativeEvent.contentOffset.y > 0) {
    Keyboard.dismiss();
  }
}

/** None while `isTyping`: the keyboard covers them, and a keystroke then does not render the list. */
function useRemainingMatches({ queryStore, search, isTyping }) {
  const query = useSyncExternalStore(queryStore.subscribe, () =>
    isTyping ? null : queryStore.getValue(),
  );
  return useMemo(
    () => (query === null ? [] : search(query).slice(FIRST_MATCH_COUNT)),
    [query, search],
  );
}

/**
 * The list of a SearchableListScreen, with pull to refresh. `ref` receives the FlashList.
 *
 * @param {SearchProps & {ref: import('react').Ref, filters?: import('react').ReactNode}} props
 */
export function SearchResults({ ref, filters, ...searchProps }) {
  const dispatch = useDispatch();
  const isLoaded = useSelector(selectAreListsLoaded);
  const remainingMatches = useRemainingMatches(searchProps);
  const refresh = useAsyncAction(() =>
    dispatch(synchronize()).catch(showErrorToast),
  );

  return (
    <CardList
      ref={ref}
      header={
        <>
          <SyncBanner />
          {filters}
        </>
      }
      firstRows={
        isLoaded ? (
          <FirstMatches {...searchProps} />
        ) : (
          <SkeletonRows rowCount={6} />
        )
      }
      data={isLoaded ? remainingMatches : []}
      renderRow={searchProps.renderRow}
      onScroll={searchProps.isTyping ? dismissKeyboardIfScrolled : undefined}
      hasFloatingButton
      refreshing={refresh.isPending}
      onRefresh={refresh.run}
    />
  );
}
