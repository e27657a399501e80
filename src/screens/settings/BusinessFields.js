import { StyleSheet } from 'react-native';
import {
  getNextFieldProps,
  PHONE_FIELD_PROPS,
} from '../../components/fieldProps';
import { FormField } from '../../components/FormField';
import { Column, Row } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import {
  normalizeOptionalText,
  normalizePhone,
  parsePercentage,
} from '../../domain/parse';
import {
  createPercentageRules,
  createPhoneRules,
  createTextRules,
  LIMITS,
} from '../../domain/validation';
import { spacing } from '../../theme';

const RULES = {
  name: createTextRules(LIMITS.business.name, {
    required: 'Enter your business’s name.',
  }),
  phone: createPhoneRules({
    required: 'Enter the number clients should call.',
  }),
  licenseNo: createTextRules(LIMITS.business.licenseNo),
  taxRatePct: createPercentageRules(LIMITS.business.taxRatePct),
  termsText: createTextRules(LIMITS.business.termsText),
};

/** Returns the form's `defaultValues` for `business`, or blank ones without it. */
export function getBusinessFormValues(business) {
  return {
    name: business?.name ?? '',
    phone: business?.phone ?? '',
    licenseNo: business?.licenseNo ?? '',
    taxRatePct: String(business?.taxRatePct ?? ''),
    termsText: business?.termsText ?? '',
  };
}

/** Converts valid form values to Business fields. A blank tax rate is 0. */
export function parseBusinessFormValues(values) {
  return {
    name: values.name.trim(),
    phone: normalizePhone(values.phone),
    licenseNo: normalizeOptionalText(values.licenseNo),
    taxRatePct: parsePercentage(values.taxRatePct.trim() || '0').value,
    termsText: values.termsText.trim(),
  };
}

function createFieldBinder({ form, isReadOnly = false }) {
  return name => ({
    control: form.control,
    name,
    rules: RULES[name],
    readOnly: isReadOnly,
  });
}

/** @typedef {{form: import('react-hook-form').UseFormReturn, isReadOnly?: boolean}} FieldGroupProps */

/** @param {FieldGroupProps} props */
export function BusinessContactFields({ form, isReadOnly }) {
  const bindField = createFieldBinder({ form, isReadOnly });
  return (
    <Column gap={spacing.gutter}>
      <FormField
        {...bindField('name')}
        {...getNextFieldProps(form, 'phone')}
        label="Business name"
        icon="storefront-outline"
        autoCapitalize="words"
        autoComplete="organization"
      />
      <FormField
        {...bindField('phone')}
        {...PHONE_FIELD_PROPS}
        enterKeyHint="done"
        label="Business phone"
        autoComplete="tel"
      />
    </Column>
  );
}

/** @param {FieldGroupProps} props */
export function ProposalDefaultFields({ form, isReadOnly }) {
  const bindField = createFieldBinder({ form, isReadOnly });
  return (
    <Column gap={spacing.gutter}>
      <FormField
        {...bindField('licenseNo')}
        {...getNextFieldProps(form, 'taxRatePct')}
        label="License number"
        icon="card-account-details-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
      <Row align="flex-start" stacksOnLargeText>
        <FormField
          {...bindField('taxRatePct')}
          {...getNextFieldProps(form, 'termsText')}
          label="Default tax rate"
          placeholder="0"
          suffix="%"
          inputMode="decimal"
          style={styles.half}
        />
        <TextField
          label="Currency"
          value="US dollars"
          readOnly
          style={styles.half}
        />
      </Row>
      <FormField
        {...bindField('termsText')}
        label="Terms"
        placeholder={
          isReadOnly
            ? undefined
            : 'For example: Half is due before work starts and the rest on completion.'
        }
        hint="Printed at the end of every proposal."
        isOptional
        multiline
      />
    </Column>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
