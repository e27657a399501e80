import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { markSheetClosing, runAfterSheetCloses } from './sheetTransition';

/**
 * @typedef {object} MenuAction
 * @property {string} label
 * @property {string} icon
 * @property {() => void} onPress runs after the sheet has closed, so it may present anything
 * @property {string} [description]
 * @property {string} [disabledReason]
 * @property {boolean} [isDestructive]
 */

function getActionTone({ disabledReason, isDestructive }) {
  if (disabledReason) {
    return 'neutral';
  }
  return isDestructive ? 'danger' : 'primary';
}

/**
 * Accepts the props of Sheet.
 * @param {{actions: Array<MenuAction|false|null>}} props falsy entries are skipped
 */
export function ActionMenuSheet({ actions, children, ...sheetProps }) {
  const cancelPendingAction = useRef(null);

  function selectAction(action) {
    cancelPendingAction.current?.();
    sheetProps.onClose();
    markSheetClosing();
    cancelPendingAction.current = runAfterSheetCloses(() => action.onPress());
  }

  return (
    <Sheet {...sheetProps}>
      {children}
      <View style={styles.actions}>
        {actions.filter(Boolean).map(action => {
          const tone = getActionTone(action);
          return (
            <ListRow
              key={action.label}
              title={action.label}
              titleColor={tone === 'primary' ? 'text' : tone}
              subtitle={action.disabledReason || action.description}
              icon={action.icon}
              tone={tone}
              hasChevron={false}
              isDisabled={Boolean(action.disabledReason)}
              onPress={() => selectAction(action)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.sm },
});
