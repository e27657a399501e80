// TextInput props that give a kind of field its keyboard.

export const EMAIL_FIELD_PROPS = {
  icon: 'email-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const PHONE_FIELD_PROPS = { icon: 'phone-outline', inputMode: 'tel' };

/** Makes the return key move to the field `name` of a react-hook-form `form`. */
export function getNextFieldProps(form, name) {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  };
}
