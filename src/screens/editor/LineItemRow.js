import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Sortable from 'react-native-sortables';
import { useSelector } from 'react-redux';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { selectLineItem } from '../../store/lineItems';
import { makeStyles, sizes, spacing } from '../../theme';
import { LineItemSummary } from './LineItemSummary';
import { useLineItemActions } from './useLineItemActions';

const DELETE_THRESHOLD = 96;
const SCREEN_READER_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
  { name: 'remove', label: 'Delete' },
];

const renderDeleteBackground = () => <DeleteBackground />;

/** A line item that a press edits, its handle drags, and a left swipe deletes. */
export const LineItemRow = memo(function LineItemRow({ lineItemId }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const lineItem = useSelector(state => selectLineItem(state, lineItemId));
  const actions = useLineItemActions(lineItem);
  const swipeable = useRef(null);
  const isSwiping = useRef(false);

  // The grid unmounts a deleted row one render after the store drops it.
  if (!lineItem) {
    return null;
  }
  const { estimateId, description, aiUnsure, unsureReason } = lineItem;

  // The release that ends a swipe is not a press.
  function openForm() {
    if (!isSwiping.current) {
      navigation.navigate('LineItemForm', { estimateId, lineItemId });
    }
  }

  async function removeSwipedLine() {
    const isRemoved = await actions.remove();
    if (!isRemoved) {
      swipeable.current?.close();
    }
  }

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderDeleteBackground}
      rightThreshold={DELETE_THRESHOLD}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={removeSwipedLine}
    >
      <View style={[styles.row, aiUnsure && styles.unsure]}>
        <Sortable.Handle>
          <View testID="drag-handle" style={styles.handle}>
            <Icon name="drag-vertical" color="textMuted" />
          </View>
        </Sortable.Handle>
        <View style={styles.content}>
          <Touchable
            accessibilityActions={SCREEN_READER_ACTIONS}
            onAccessibilityAction={event =>
              actions[event.nativeEvent.actionName]()
            }
            onPress={openForm}
            style={[styles.summary, aiUnsure && styles.summaryAboveFlag]}
          >
            <LineItemSummary lineItem={lineItem} />
          </Touchable>
          {aiUnsure && (
            <Row gap={spacing.sm} stacksOnLargeText style={styles.flag}>
              <Text
                variant="captionStrong"
                color="warning"
                style={styles.reason}
              >
                {unsureReason}
              </Text>
              <Chip
                label="Confirm"
                icon="check"
                aria-label={`Confirm ${description}`}
                onPress={actions.confirm}
              />
            </Row>
          )}
        </View>
      </View>
    </Swipeable>
  );
});

function DeleteBackground() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.deleteBackground}>
      <Icon name="trash-can-outline" color="onPrimary" />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  unsure: { backgroundColor: colors.warningTint },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1 },
  summary: { paddingVertical: spacing.gap, paddingRight: spacing.gutter },
  summaryAboveFlag: { paddingBottom: 0 },
  flag: { paddingRight: spacing.gutter, paddingBottom: spacing.xs },
  reason: { flexGrow: 1, flexShrink: 1 },
  deleteBackground: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.lg,
    backgroundColor: colors.danger,
  },
}));
