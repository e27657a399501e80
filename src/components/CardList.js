import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radii, spacing } from '../theme';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';

// FlashList's default keeps the first visible row in place, which hides rows that a filter adds above it.
const NO_SCROLL_ANCHOR = { disabled: true };

const getRecordId = record => record.id;

/** One row of a CardList's card. @param {{isFirst: boolean, isLast: boolean}} props */
export function CardListRow({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      {children}
    </View>
  );
}

/**
 * A virtualized list drawn as one card, for a Screen with `isScrollable={false}`.
 * Other props go to the FlashList.
 * @param {object} props
 * @param {Array<{id: string}>} props.data
 * @param {(item: *) => import('react').ReactNode} props.renderRow keep it stable, so that unchanged rows are skipped
 * @param {import('react').ReactNode} [props.header] scrolls with the rows
 * @param {import('react').ReactNode} [props.firstRows] CardListRows above those of `data`; not virtualized
 * @param {import('react').ReactElement} [props.emptyState]
 * @param {boolean} [props.hasFloatingButton]
 */
export function CardList({
  data,
  renderRow,
  header,
  firstRows,
  emptyState,
  hasFloatingButton = false,
  ...listProps
}) {
  const styles = useStyles();
  const paddingBottom =
    useSafeAreaInsets().bottom +
    (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.gutter);
  const lastItem = data[data.length - 1];
  const hasFirstRows = Boolean(firstRows);

  const renderItem = useCallback(
    ({ item, index }) => (
      <CardListRow
        isFirst={index === 0 && !hasFirstRows}
        isLast={item === lastItem}
      >
        {renderRow(item)}
      </CardListRow>
    ),
    [hasFirstRows, lastItem, renderRow],
  );

  return (
    <FlashList
      data={data}
      renderItem={renderItem}
      keyExtractor={getRecordId}
      ListHeaderComponent={
        <>
          {header ? <View style={styles.header}>{header}</View> : null}
          {firstRows}
        </>
      }
      ListEmptyComponent={emptyState}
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
