import { useController } from 'react-hook-form';
import { Notice } from '../../components/Notice';
import { Column } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { getDeviceTimeZone } from '../../domain/dates';
import { spacing } from '../../theme';

const US_ZONE_NAMES = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
};

/** `Pacific time` for `America/Los_Angeles`, and `Phoenix time` for `America/Phoenix`. */
function formatTimeZone(timeZone) {
  const city = timeZone.split('/').at(-1).replace(/_/g, ' ');
  return `${US_ZONE_NAMES[timeZone] ?? city} time`;
}

/**
 * Shows the form's `timeZone`, and offers the phone's when the saved one differs from it.
 *
 * @param {import('./BusinessFields').FieldGroupProps} props
 */
export function TimeZoneField({ form, isReadOnly }) {
  const { field, formState } = useController({
    control: form.control,
    name: 'timeZone',
  });
  const savedZone = formState.defaultValues.timeZone;
  const deviceZone = getDeviceTimeZone();
  const isChanged = field.value !== savedZone;
  const offeredZone = isChanged ? savedZone : deviceZone;

  return (
    <Column gap={spacing.sm}>
      <TextField
        label="Time zone"
        icon="earth"
        value={formatTimeZone(field.value)}
        hint="Proposals expire at midnight in this zone."
        readOnly
      />
      {!isReadOnly && offeredZone !== field.value && (
        <Notice
          message={
            isChanged
              ? 'Save to switch. Proposals you’ve already sent keep their deadline.'
              : `This phone is on ${formatTimeZone(deviceZone)}.`
          }
          action={{
            label: `${isChanged ? 'Keep' : 'Use'} ${formatTimeZone(offeredZone)}`,
            onPress: () => field.onChange(offeredZone),
          }}
        />
      )}
    </Column>
  );
}
