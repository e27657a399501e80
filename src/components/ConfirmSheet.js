import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

/**
 * Accepts the props of Sheet; `message` names the consequence. `onConfirm` does not close it.
 * @param {object} props
 * @param {string} props.confirmLabel
 * @param {() => void} props.onConfirm
 * @param {string} [props.cancelLabel]
 * @param {boolean} [props.isDestructive]
 * @param {boolean} [props.isLoading]
 * @param {string} [props.disabledReason]
 * @param {string} [props.error] why the last attempt failed
 */
export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading,
  disabledReason,
  error,
  children,
  ...sheetProps
}) {
  return (
    <Sheet
      footer={
        <>
          <Button
            title={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            disabledReason={disabledReason}
            onPress={onConfirm}
          />
          <Button
            title={cancelLabel}
            variant="text"
            onPress={sheetProps.onClose}
          />
        </>
      }
      {...sheetProps}
    >
      {children}
      {error ? <Notice tone="danger" message={error} /> : null}
    </Sheet>
  );
}
