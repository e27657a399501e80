import { useState } from 'react';

const FORM_STYLE = {
  display: 'flex',
  gap: 8,
  padding: '12px 0',
  colorScheme: 'light dark',
};
const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  height: 44,
  padding: '0 12px',
  font: '15px Inter-Regular',
};
const BUTTON_STYLE = { minWidth: 64, font: '15px Inter-SemiBold' };

/** Stands in for the system's date dialog. A test fills the field by its label and presses OK. */
export function DatePicker({
  value,
  minimumDate,
  accessibilityLabel,
  onChange,
  onCancel,
}) {
  const [date, setDate] = useState(value);

  function submitDate(event) {
    event.preventDefault();
    onChange(date);
  }

  return (
    <form style={FORM_STYLE} onSubmit={submitDate}>
      <input
        type="date"
        required
        aria-label={accessibilityLabel}
        min={minimumDate}
        value={date}
        style={INPUT_STYLE}
        onChange={event => setDate(event.target.value)}
      />
      <button type="button" style={BUTTON_STYLE} onClick={() => onCancel()}>
        Cancel
      </button>
      <button style={BUTTON_STYLE}>OK</button>
    </form>
  );
}
