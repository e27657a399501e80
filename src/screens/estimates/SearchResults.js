import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { CardList } from '../../components/CardList';
import { SkeletonRows } from '../../components/Skeleton';
import { selectAreListsLoaded, synchronize } from '../../store/syncStatus';
import { useAsyncAction } from '../../store/useAsyncAction';
import { showErrorToast } from '../forms/showErrorToast';
import { SyncBanner } from '../syncStatus/SyncBanner';

const NO_RECORDS = [];

/**
 * The list of a SearchableListScreen, with pull to refresh. Other props go to the CardList.
 *
 * @param {object} props
 * @param {Array<{id: string}>} props.records
 * @param {import('react').ReactNode} [props.filters]
 * @param {import('react').ReactElement} [props.emptyState]
 */
export const SearchResults = memo(function SearchResultsView({
  records,
  filters,
  emptyState,
  ...listProps
}) {
  const dispatch = useDispatch();
  const isLoaded = useSelector(selectAreListsLoaded);
  const refresh = useAsyncAction(() =>
    dispatch(synchronize()).catch(showErrorToast),
  );
  return (
    <CardList
      data={isLoaded ? records : NO_RECORDS}
      header={
        <>
          <SyncBanner />
          {filters}
        </>
      }
      emptyState={isLoaded ? emptyState : <SkeletonRows rowCount={6} />}
      hasFloatingButton
      refreshing={refresh.isPending}
      onRefresh={refresh.run}
      {...listProps}
    />
  );
});
