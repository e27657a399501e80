import {
  EMAIL_FIELD_PROPS,
  getNextFieldProps,
  PHONE_FIELD_PROPS,
} from '../../components/fieldProps';
import { FormField } from '../../components/FormField';
import { Column } from '../../components/Stack';
import {
  normalizeEmail,
  normalizeOptionalText,
  normalizePhone,
} from '../../domain/parse';
import {
  createEmailRules,
  createPhoneRules,
  createTextRules,
  LIMITS,
} from '../../domain/validation';
import { spacing } from '../../theme';

const RULES = {
  name: createTextRules(LIMITS.client.name, {
    required: 'Enter the client’s name.',
  }),
  phone: {
    validate: {
      format: createPhoneRules().validate,
      contact: (phone, { email }) =>
        Boolean(phone.trim() || email.trim()) ||
        'Add a phone number or an e-mail, so you can send the proposal.',
    },
  },
  email: { ...createEmailRules(), deps: ['phone'] },
  jobAddress: createTextRules(LIMITS.client.jobAddress),
  notes: createTextRules(LIMITS.client.notes),
};

/** Returns the form's `defaultValues` for `client`, or blank ones without it. */
export function getClientFormValues(client) {
  return {
    name: client?.name ?? '',
    phone: client?.phone ?? '',
    email: client?.email ?? '',
    jobAddress: client?.jobAddress ?? '',
    notes: client?.notes ?? '',
  };
}

/** Converts valid form values to the fields of `createClient` and `updateClient`. */
export function parseClientFormValues(values) {
  return {
    name: values.name.trim(),
    phone: normalizePhone(values.phone) || null,
    email: normalizeEmail(values.email) || null,
    jobAddress: normalizeOptionalText(values.jobAddress),
    notes: normalizeOptionalText(values.notes),
  };
}

/**
 * Autofill is off, because it would offer the contractor's own details.
 * @param {{form: import('react-hook-form').UseFormReturn, hasNotes?: boolean, autoFocus?: boolean}} props
 */
export function ClientFields({ form, hasNotes = true, autoFocus = false }) {
  const bindField = name => ({
    control: form.control,
    name,
    rules: RULES[name],
    autoComplete: 'off',
  });
  return (
    <Column gap={spacing.gutter}>
      <FormField
        {...bindField('name')}
        {...getNextFieldProps(form, 'phone')}
        label="Client name"
        icon="account-outline"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={autoFocus}
      />
      <FormField
        {...bindField('phone')}
        {...PHONE_FIELD_PROPS}
        {...getNextFieldProps(form, 'email')}
        label="Phone"
      />
      <FormField
        {...bindField('email')}
        {...EMAIL_FIELD_PROPS}
        {...getNextFieldProps(form, 'jobAddress')}
        label="E-mail"
        hint="A phone number or an e-mail is enough."
      />
      <FormField
        {...bindField('jobAddress')}
        {...(hasNotes && getNextFieldProps(form, 'notes'))}
        label="Job address"
        icon="map-marker-outline"
        autoCapitalize="words"
        isOptional
      />
      {hasNotes && (
        <FormField
          {...bindField('notes')}
          label="Notes"
          placeholder="Gate code, pets, parking"
          hint="Only you and your team see these."
          isOptional
          multiline
        />
      )}
    </Column>
  );
}
