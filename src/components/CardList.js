import { FlashList } from '@shopify/flash-list';
import { Fragment, useCallback, useMemo } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radii, spacing } from '../theme';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';

// FlashList's default keeps the first visible row in place, which hides rows that a filter adds above it.
const NO_SCROLL_ANCHOR = { disabled: true };

/**
 * This many rows are drawn in the list's header, in one render. FlashList measures each row that
 * it adds and then renders again, which is too slow for rows that change with every keystroke.
 */
export const LEADING_ROW_COUNT = 5;

const getRecordId = record => record.id;

/**
 * A virtualized list drawn as one card, for a Screen with `isScrollable={false}`.
 * Other props go to the FlashList.
 * @param {object} props
 * @param {Array<{id: string}>} props.data
 * @param {(item: *) => import('react').ReactNode} props.renderRow keep it stable, so that unchanged rows are skipped
 * @param {import('react').ReactNode} [props.header] scrolls with the rows
 * @param {import('react').ReactElement} [props.emptyState]
 * @param {boolean} [props.hasFloatingButton]
 */
export function CardList({
  data,
  renderRow,
  header,
  emptyState,
  hasFloatingButton = false,
  ...listProps
}) {
  const styles = useStyles();
  const paddingBottom =
    useSafeAreaInsets().bottom +
    (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.gutter);
  const virtualizedItems = useMemo(() => data.slice(LEADING_ROW_COUNT), [data]);
  const [firstItem] = data;
  const lastItem = data[data.length - 1];

  const renderItem = useCallback(
    ({ item }) => (
      <View
        style={[
          styles.row,
          item === firstItem && styles.firstRow,
          item === lastItem && styles.lastRow,
        ]}
      >
        {renderRow(item)}
      </View>
    ),
    [firstItem, lastItem, renderRow, styles],
  );

  return (
    <FlashList
      data={virtualizedItems}
      renderItem={renderItem}
      keyExtractor={getRecordId}
      ListHeaderComponent={
        <>
          {header ? <View style={styles.header}>{header}</View> : null}
          {data.slice(0, LEADING_ROW_COUNT).map((item, index) => (
            // Keyed by index, so that another record reuses the row's views.
            <Fragment key={index}>{renderItem({ item })}</Fragment>
          ))}
          {data.length === 0 && emptyState}
        </>
      }
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...listProps}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gap },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  // Neighbors share a border, so a recycled row keeps its height and is not measured again.
  row: {
    marginTop: -1,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  firstRow: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
