import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { CheckboxRow } from '../../components/CheckboxRow';
import { ChipGroup } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { Column } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { formatQuantity, UNIT_LABELS } from '../../domain/format';
import {
  calculateMeasuredQuantity,
  filterMeasurementsByUnit,
  listMeasurements,
} from '../../domain/measurements';
import { parsePercentage } from '../../domain/parse';
import { createPercentageRules } from '../../domain/validation';
import { selectCaptures, selectRoomScans } from '../../store/captures';
import { spacing } from '../../theme';

const TITLE = 'Use measurements';
const WASTE_RULES = createPercentageRules({
  minimum: 0,
  maximum: 100,
  decimalPlaces: 1,
});
const WASTE_OPTIONS = ['0', '5', '10', '15', '20'].map(value => ({
  value,
  label: `${value}%`,
}));

/**
 * Computes a quantity in `unit` from the ticked measurements and the waste.
 *
 * @param {object} props
 * @param {string} props.estimateId
 * @param {string} props.unit
 * @param {boolean} props.isVisible
 * @param {(measured: {qty: number, quantitySource: string}) => void} props.onApply
 * @param {() => void} props.onClose
 */
export function MeasurementSheet({ estimateId, unit, onApply, ...sheetProps }) {
  const navigation = useNavigation();
  const captures = useSelector(state => selectCaptures(state, estimateId));
  const roomScans = useSelector(state => selectRoomScans(state, estimateId));
  const [isCheckedById, setIsCheckedById] = useState({});
  const [wasteText, setWasteText] = useState('0');
  const measurements = filterMeasurementsByUnit(
    listMeasurements(captures, roomScans),
    unit,
  );

  function openMeasurementForm() {
    sheetProps.onClose();
    navigation.navigate('Measure', { estimateId });
  }

  if (measurements.length === 0) {
    return (
      <Sheet
        title={TITLE}
        message={`Nothing on this job is measured in “${UNIT_LABELS[unit]}” yet. Add a measurement, or pick another unit.`}
        footer={
          <Button title="Add a measurement" onPress={openMeasurementForm} />
        }
        {...sheetProps}
      />
    );
  }

  const wasteValidation = WASTE_RULES.validate(wasteText);
  const wasteError = wasteValidation === true ? undefined : wasteValidation;
  const measured =
    !wasteError &&
    calculateMeasuredQuantity({
      measurements: measurements.filter(({ id }) => isCheckedById[id]),
      unit,
      wastePct: parsePercentage(wasteText).value ?? 0,
    });
  const disabledReason = wasteError
    ? 'Fix the waste first'
    : 'Tick at least one measurement';

  return (
    <Sheet
      title={TITLE}
      footer={
        <Button
          title={
            measured
              ? `Use ${formatQuantity(measured.qty, unit)}`
              : 'Use quantity'
          }
          disabledReason={!measured && disabledReason}
          onPress={() => onApply(measured)}
        />
      }
      {...sheetProps}
    >
      <RowsCard>
        {measurements.map(({ id, label, value, unit: measuredUnit }) => (
          <CheckboxRow
            key={id}
            title={label}
            subtitle={formatQuantity(value, measuredUnit)}
            isChecked={Boolean(isCheckedById[id])}
            onChange={isChecked =>
              setIsCheckedById({ ...isCheckedById, [id]: isChecked })
            }
          />
        ))}
      </RowsCard>
      <Column gap={spacing.xs}>
        <TextField
          label="Waste"
          suffix="%"
          inputMode="decimal"
          enterKeyHint="done"
          selectTextOnFocus
          value={wasteText}
          error={wasteError}
          onChangeText={setWasteText}
        />
        <ChipGroup
          label="Common waste"
          layout="fill"
          options={WASTE_OPTIONS}
          value={wasteText}
          onChange={setWasteText}
        />
      </Column>
    </Sheet>
  );
}
