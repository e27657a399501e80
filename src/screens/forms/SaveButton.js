import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { describeError } from '../../store/errors';

/**
 * Validates `form`, runs `action` with its values and shows a failure. Other props go to the Button.
 *
 * @param {object} props
 * @param {import('react-hook-form').UseFormReturn} props.form
 * @param {ReturnType<import('../../store/useAsyncAction').useAsyncAction>} props.action
 */
export function SaveButton({ form, action, ...buttonProps }) {
  return (
    <>
      {action.error && (
        <Notice tone="danger" message={describeError(action.error)} />
      )}
      <Button
        isLoading={action.isPending}
        onPress={form.handleSubmit(values => action.run(values))}
        {...buttonProps}
      />
    </>
  );
}
