import { useController } from 'react-hook-form';
import { ChipGroup } from '../../components/Chip';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { UNIT_LABELS, UNITS } from '../../domain/format';

const UNIT_OPTIONS = UNITS.map(value => ({ value, label: UNIT_LABELS[value] }));

/** The form's `unit`. @param {{control: import('react-hook-form').Control, onChange?: () => void}} props */
export function UnitField({ control, onChange }) {
  const { field } = useController({ control, name: 'unit' });

  function selectUnit(unit) {
    if (unit !== field.value) {
      field.onChange(unit);
      onChange?.();
    }
  }

  return (
    <Column gap={2}>
      <Text variant="captionStrong">Unit</Text>
      <ChipGroup
        label="Unit"
        layout="fill"
        options={UNIT_OPTIONS}
        value={field.value}
        onChange={selectUnit}
      />
    </Column>
  );
}
