const sharedColors = {
  onHeader: '#FFFFFF',
  onHeaderMuted: '#D5DFF7',
  brand: '#1646B8',
  chalk: '#F5A524',
  monogram: '#5B3A22',
  logoBackground: '#FFFFFF',
  scrim: '#000000',
};

export const lightColors = {
  ...sharedColors,
  header: '#1646B8',
  primary: '#1646B8',
  primaryTint: '#E7EDFB',
  onPrimary: '#FFFFFF',
  background: '#F1F2F7',
  card: '#FFFFFF',
  border: '#E0E3EB',
  fieldBorder: '#8C95A8',
  text: '#111827',
  textMuted: '#586174',
  neutral: '#586174',
  neutralTint: '#E9EBF1',
  success: '#0B7040',
  successTint: '#E1F4E9',
  warning: '#8A4B00',
  warningTint: '#FFF1D6',
  danger: '#BE2A1C',
  dangerTint: '#FDE9E6',
  assistant: '#6429CF',
  assistantTint: '#F0E9FD',
};

export const darkColors = {
  ...sharedColors,
  header: '#14306F',
  primary: '#8FB0FF',
  primaryTint: '#1B2949',
  onPrimary: '#0B1530',
  background: '#0D1119',
  card: '#171D2A',
  border: '#283043',
  fieldBorder: '#5F6A82',
  text: '#F1F4FA',
  textMuted: '#A2ACC0',
  neutral: '#A2ACC0',
  neutralTint: '#232B3C',
  success: '#62D69B',
  successTint: '#12301F',
  warning: '#F7BE62',
  warningTint: '#37290F',
  danger: '#FF9184',
  dangerTint: '#3B1915',
  assistant: '#BFA1FF',
  assistantTint: '#2A1F49',
};

/**
 * A color token that has a matching `…Tint` token for backgrounds.
 * @typedef {'primary'|'neutral'|'success'|'warning'|'danger'|'assistant'} Tone
 */

/** @param {Tone} tone */
export function getTintToken(tone) {
  return `${tone}Tint`;
}
