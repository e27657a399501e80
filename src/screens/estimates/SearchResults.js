import { memo } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { CardList, LEADING_ROW_COUNT } from '../../components/CardList';
import { SkeletonRows } from '../../components/Skeleton';
import { formatNumber } from '../../domain/format';
import { selectAreListsLoaded, synchronize } from '../../store/syncStatus';
import { useAsyncAction } from '../../store/useAsyncAction';
import { spacing } from '../../theme';
import { showErrorToast } from '../forms/showErrorToast';
import { SyncBanner } from '../syncStatus/SyncBanner';

/** About as many as fit above a keyboard. "Show all" counts as one. */
const MAX_ROW_COUNT_WHILE_TYPING = LEADING_ROW_COUNT;

const dismissKeyboard = () => Keyboard.dismiss();

/** A screen reader and a mouse wheel scroll without a drag. */
function dismissKeyboardIfScrolled({ nativeEvent }) {
  if (nativeEvent.contentOffset.y > 0) {
    dismissKeyboard();
  }
}

/** As tall as the window: Android reports a drag, which closes the keyboard, only in a list that can scroll. */
function ShowAllFooter({ recordCount }) {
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

/**
 * The list of a SearchableListScreen, with pull to refresh. While `isTyping`, it holds only the
 * first rows, since each key can replace all of them and the keyboard covers the others.
 *
 * @param {object} props
 * @param {import('react').Ref} props.ref Receives the FlashList.
 * @param {Array<{id: string}>} props.records
 * @param {boolean} props.isTyping
 * @param {(record: object) => import('react').ReactNode} props.renderRow
 * @param {import('react').ReactNode} [props.filters]
 * @param {import('react').ReactElement} props.emptyState
 */
export const SearchResults = memo(function SearchResultsView({
  ref,
  records,
  isTyping,
  renderRow,
  filters,
  emptyState,
}) {
  const dispatch = useDispatch();
  const isLoaded = useSelector(selectAreListsLoaded);
  const refresh = useAsyncAction(() =>
    dispatch(synchronize()).catch(showErrorToast),
  );
  const loadedRecords = isLoaded ? records : [];
  const isTruncated =
    isTyping && loadedRecords.length > MAX_ROW_COUNT_WHILE_TYPING;

  return (
    <CardList
      ref={ref}
      data={
        isTruncated
          ? loadedRecords.slice(0, MAX_ROW_COUNT_WHILE_TYPING - 1)
          : loadedRecords
      }
      renderRow={renderRow}
      header={
        <>
          <SyncBanner />
          {filters}
        </>
      }
      ListFooterComponent={
        isTruncated ? <ShowAllFooter recordCount={records.length} /> : null
      }
      onScroll={isTruncated ? dismissKeyboardIfScrolled : undefined}
      emptyState={isLoaded ? emptyState : <SkeletonRows rowCount={6} />}
      hasFloatingButton
      refreshing={refresh.isPending}
      onRefresh={refresh.run}
    />
  );
});
