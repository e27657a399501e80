import { useWatch } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/Chip';
import { getNextFieldProps } from '../../../components/fieldProps';
import { FormField } from '../../../components/FormField';
import { Column, Row } from '../../../components/Stack';
import { selectRoomScans } from '../../../store/captures';
import { spacing, useIsLargeText } from '../../../theme';
import {
  getLengthHint,
  ROOM_RULES,
  suggestRoomNames,
  toRoomFields,
} from './roomFields';
import { RoomSummary } from './RoomSummary';

// The keyboards that show digits together with ', " and /.
export const LENGTH_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'visible-password',
});

function LengthField({ form, name, nextName, ...fieldProps }) {
  const text = useWatch({ control: form.control, name });
  const isLargeText = useIsLargeText();
  return (
    <FormField
      control={form.control}
      name={name}
      rules={ROOM_RULES[name]}
      hint={getLengthHint(text)}
      keyboardType={LENGTH_KEYBOARD_TYPE}
      autoCorrect={false}
      autoCapitalize="none"
      selectTextOnFocus
      style={!isLargeText && styles.half}
      {...getNextFieldProps(form, nextName)}
      {...fieldProps}
    />
  );
}

/**
 * The fields of a room, followed by its plan and areas once they are valid.
 *
 * @param {{form: import('react-hook-form').UseFormReturn, estimateId: string, roomId?: string}} props
 */
export function RoomInputs({ form, estimateId, roomId }) {
  const isLargeText = useIsLargeText();
  const rooms = useSelector(state => selectRoomScans(state, estimateId));
  const otherRooms = rooms.filter(({ id }) => id !== roomId);
  const nameOptions = suggestRoomNames(otherRooms).map(name => ({
    value: name,
    label: name,
  }));
  const values = useWatch({ control: form.control });
  const room = toRoomFields(values);

  function chooseName(name) {
    form.setValue('name', name, { shouldDirty: true, shouldValidate: true });
    if (!values.lengthFt) {
      form.setFocus('lengthFt');
    }
  }

  return (
    <>
      <Column gap={spacing.xs}>
        <FormField
          control={form.control}
          name="name"
          rules={ROOM_RULES.name}
          label="Room name"
          selectTextOnFocus
          {...getNextFieldProps(form, 'lengthFt')}
        />
        <ChipGroup
          label="Common rooms"
          options={nameOptions}
          value={values.name}
          layout="scroll"
          onChange={chooseName}
        />
      </Column>
      <Row align="flex-start" stacksOnLargeText>
        <LengthField
          form={form}
          name="lengthFt"
          nextName="widthFt"
          label="Length"
          placeholder="Like 12′ 6″"
        />
        <LengthField
          form={form}
          name="widthFt"
          nextName="heightFt"
          label="Width"
        />
      </Row>
      <Row align="flex-start" stacksOnLargeText>
        <LengthField
          form={form}
          name="heightFt"
          nextName="openings"
          label="Ceiling height"
        />
        <FormField
          control={form.control}
          name="openings"
          rules={ROOM_RULES.openings}
          label="Openings"
          placeholder="0"
          hint="Doors and windows"
          inputMode="numeric"
          selectTextOnFocus
          enterKeyHint="done"
          style={!isLargeText && styles.half}
        />
      </Row>
      {room && (
        <Card isPadded={false}>
          <RoomSummary room={{ ...room, name: room.name || 'This room' }} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
