import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';
import { useDispatch, useSelector } from 'react-redux';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SectionHeading } from '../../components/SectionHeading';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { MAX_LINE_ITEM_COUNT } from '../../domain/estimateLimits';
import { describeError } from '../../store/errors';
import {
  moveLineItem,
  selectLineItemIds,
  selectLineItems,
} from '../../store/lineItems';
import { spacing } from '../../theme';
import { showErrorToast } from '../forms/showErrorToast';
import { LineItemRow } from './LineItemRow';
import { useBatchedItems } from './useBatchedItems';
import { useViewportY, WindowedRow } from './WindowedRow';

/**
 * The sortable line items. Rows read the store themselves, so an edit renders one row.
 *
 * @param {{estimateId: string, scrollRef: import('react-native-reanimated').AnimatedRef}} props
 */
export const LineItemSection = memo(function LineItemSection({
  estimateId,
  scrollRef,
}) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const lineItemIds = useSelector(state =>
    selectLineItemIds(state, estimateId),
  );
  const mountedIds = useBatchedItems(lineItemIds);
  const { viewportY, onListLayout } = useViewportY(scrollRef);
  const renderLineItem = useCallback(
    ({ item }) => (
      <WindowedRow viewportY={viewportY}>
        <LineItemRow lineItemId={item} />
      </WindowedRow>
    ),
    [viewportY],
  );
  const saveOrder = useCallback(
    ({ key, toIndex }) =>
      dispatch(moveLineItem({ id: key, toIndex })).catch(showErrorToast),
    [dispatch],
  );
  const openForm = () => navigation.navigate('LineItemForm', { estimateId });
  const priceListButton = (
    <Button
      title="Add from price list"
      icon="tag-outline"
      variant="text"
      onPress={() => navigation.navigate('PricePicker', { estimateId })}
      style={styles.priceListButton}
    />
  );

  if (lineItemIds.length === 0) {
    return (
      <EmptyState
        icon="format-list-bulleted"
        title="No line items yet"
        message="Add the materials and labor for this job."
        action={{ label: 'Add item', icon: 'plus', onPress: openForm }}
      >
        {priceListButton}
      </EmptyState>
    );
  }
  return (
    <>
      <SectionHeading
        title="Line items"
        trailing={<UnsureCountBadge estimateId={estimateId} />}
      />
      <Card isPadded={false} onLayout={onListLayout}>
        <Sortable.Grid
          data={mountedIds}
          renderItem={renderLineItem}
          onDragEnd={saveOrder}
          columns={1}
          customHandle
          overDrag="vertical"
          activeItemScale={1}
          dragActivationDelay={0}
          // The default cancels a drag that moves 5 points in its first frame.
          dragActivationFailOffset={Infinity}
          enableActiveItemSnap={false}
          itemEntering={null}
          itemExiting={null}
          scrollableRef={scrollRef}
        />
        {lineItemIds.length < MAX_LINE_ITEM_COUNT ? (
          <Row gap={0} isWrapping style={styles.actions}>
            <Button
              title="Add item"
              icon="plus"
              variant="text"
              onPress={openForm}
            />
            {priceListButton}
          </Row>
        ) : (
          <Text variant="caption" style={styles.limit}>
            {describeError({ code: 'line_item_limit_exceeded' })}
          </Text>
        )}
      </Card>
    </>
  );
});

function UnsureCountBadge({ estimateId }) {
  const unsureCount = useSelector(
    state =>
      selectLineItems(state, estimateId).filter(item => item.aiUnsure).length,
  );
  return (
    unsureCount > 0 && (
      <Badge
        tone="warning"
        icon="alert-circle-outline"
        label={`${unsureCount} to check`}
      />
    )
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.sm, paddingVertical: 2 },
  priceListButton: { maxWidth: '100%' },
  limit: { padding: spacing.gutter },
});
