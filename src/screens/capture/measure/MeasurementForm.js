import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/Chip';
import { getNextFieldProps } from '../../../components/fieldProps';
import { FormField } from '../../../components/FormField';
import { ListRow } from '../../../components/ListRow';
import { formatQuantity, UNIT_LABELS, UNITS } from '../../../domain/format';
import { addCapture, updateCapture } from '../../../store/captures';
import { useAsyncAction } from '../../../store/useAsyncAction';
import { useFormDraft } from '../../../store/useFormDraft';
import { RestoredDraftNotice } from '../../forms/RestoredDraftNotice';
import { SaveButton } from '../../forms/SaveButton';
import { CaptureDetailScreen } from '../CaptureDetailScreen';
import {
  MEASUREMENT_RULES,
  toMeasurementFields,
  toMeasurementValues,
} from './measurementFields';
import { getLengthHint } from './roomFields';
import { LENGTH_KEYBOARD_TYPE } from './RoomInputs';

const UNIT_OPTIONS = UNITS.map(unit => ({
  value: unit,
  label: UNIT_LABELS[unit],
}));

function MeasurementInputs({ form }) {
  const { control } = form;
  const { field: unitField } = useController({
    control,
    name: 'unit',
    rules: { deps: 'value' },
  });
  const valueText = useWatch({ control, name: 'value' });
  return (
    <>
      <FormField
        control={control}
        name="label"
        rules={MEASUREMENT_RULES.label}
        label="What you measured"
        placeholder="Like Backsplash or Baseboard run"
        {...getNextFieldProps(form, 'value')}
      />
      <FormField
        control={control}
        name="value"
        rules={MEASUREMENT_RULES.value}
        label="Measurement"
        suffix={UNIT_LABELS[unitField.value]}
        hint={unitField.value === 'lf' && getLengthHint(valueText)}
        keyboardType={LENGTH_KEYBOARD_TYPE}
        autoCorrect={false}
        enterKeyHint="done"
      />
      <ChipGroup
        label="Unit"
        options={UNIT_OPTIONS}
        value={unitField.value}
        layout="fill"
        onChange={unitField.onChange}
      />
    </>
  );
}

/**
 * @param {object} props
 * @param {string} props.estimateId
 * @param {object} [props.capture] The measurement to edit.
 * @param {boolean} props.isReadOnly
 * @param {import('react').ReactNode} [props.children] Go above the fields.
 */
export function MeasurementForm({ estimateId, capture, isReadOnly, children }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [original] = useState(capture);
  const form = useForm({ defaultValues: toMeasurementValues(capture) });
  const draft = useFormDraft(`measurement:${capture?.id ?? estimateId}`, form);
  const save = useAsyncAction(async values => {
    const fields = toMeasurementFields(values);
    await dispatch(
      capture
        ? updateCapture({ id: capture.id, fields, original })
        : addCapture({ estimateId, fields: { kind: 'measure', ...fields } }),
    );
    draft.clearDraft();
    navigation.goBack();
  });

  return (
    <CaptureDetailScreen
      title={capture ? 'Measurement' : 'Measure'}
      capture={capture}
      isReadOnly={isReadOnly}

      footer={
        !isReadOnly && (
          <SaveButton title="Save measurement" form={form} action={save} />
        )
      }
    >
      {children}
      {isReadOnly && capture ? (
        <Card isPadded={false}>
          <ListRow
            icon="tape-measure"
            title={capture.label}
            subtitle={formatQuantity(capture.value, capture.unit)}
          />
        </Card>
      ) : (
        <>
          <RestoredDraftNotice form={form} draft={draft} />
          <MeasurementInputs form={form} />
        </>
      )}
    </CaptureDetailScreen>
  );
}
