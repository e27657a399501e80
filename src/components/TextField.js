import { useState } from 'react';
import { View } from 'react-native';
import { makeStyles, radii, sizes, spacing, typography } from '../theme';
import { BareInput } from './BareInput';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * A labelled input. Other props, `ref` included, go to the TextInput.
 * @param {object} props
 * @param {string} props.label also the accessible name
 * @param {boolean} [props.isLabelHidden]
 * @param {boolean} [props.isOptional]
 * @param {string} [props.hint] shown under the field while there is no error
 * @param {string} [props.error]
 * @param {string} [props.icon]
 * @param {string} [props.prefix] for example "$"
 * @param {string} [props.suffix] for example "%"
 */
export function TextField({
  label,
  isLabelHidden = false,
  isOptional = false,
  hint,
  error,
  icon,
  prefix,
  suffix,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <Text variant="captionStrong">{label}</Text>
          {isOptional && <Text variant="caption">Optional</Text>}
        </View>
      )}
      <View
        style={[
          styles.box,
          inputProps.readOnly && styles.readOnly,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
      >
        {icon ? <Icon name={icon} color="textMuted" /> : null}
        {prefix ? (
          <Text variant="input" color="textMuted">
            {prefix}
          </Text>
        ) : null}
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            inputStyle,
          ]}
          {...inputProps}
        />
        {suffix ? (
          <Text variant="input" color="textMuted">
            {suffix}
          </Text>
        ) : null}
      </View>
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  readOnly: { borderColor: colors.border, backgroundColor: colors.neutralTint },
  focused: {
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `inset 0 0 0 1px ${colors.danger}`,
  },
  input: { minHeight: sizes.control - 2 },
  multiline: {
    minHeight: 104,
    paddingTop: 14,
    paddingBottom: 14,
    lineHeight: typography.input.lineHeight,
    textAlignVertical: 'top',
  },
}));
