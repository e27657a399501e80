import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/**
 * A TextField bound to a react-hook-form field. Accepts the props of TextField.
 * @param {{control: import('react-hook-form').Control, name: string, rules?: import('react-hook-form').RegisterOptions}} props
 */
export function FormField({
  control,
  name,
  rules,
  onChangeText,
  onBlur,
  ...fieldProps
}) {
  const { field, fieldState } = useController({ control, name, rules });

  function handleChangeText(text) {
    field.onChange(text);
    onChangeText?.(text);
  }

  function handleBlur(event) {
    field.onBlur();
    onBlur?.(event);
  }

  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      {...fieldProps}
    />
  );
}
