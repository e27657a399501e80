import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Stack';
import {
  filterCapturesByKind,
  getCaptureAllowance,
} from '../../../domain/captures';
import {
  addRoom,
  selectCaptureRoomScan,
  selectCaptures,
} from '../../../store/captures';
import { describeError } from '../../../store/errors';
import { useAsyncAction } from '../../../store/useAsyncAction';
import { useFormDraft } from '../../../store/useFormDraft';
import { spacing } from '../../../theme';
import { CaptureDetailScreen } from '../CaptureDetailScreen';
import { FloorTotal } from './FloorTotal';
import { createBlankRoomValues, toRoomFields } from './roomFields';
import { RoomInputs } from './RoomInputs';

/** @param {{estimateId: string, children: import('react').ReactNode}} props `children` go above the fields. */
export function NewRoomForm({ estimateId, children }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const scrollRef = useRef(null);

  const captures = useSelector(state => selectCaptures(state, estimateId));
  const previousRoomId = filterCapturesByKind(captures, 'room').at(-1)?.id;
  const previousRoom = useSelector(state =>
    selectCaptureRoomScan(state, previousRoomId),
  );
  const form = useForm({ defaultValues: createBlankRoomValues(previousRoom) });
  const typedValues = useWatch({
    control: form.control,
    name: ['name', 'lengthFt', 'widthFt'],
  });
  const { clearDraft } = useFormDraft(`newRoom:${estimateId}`, form);
  const hasNothingToSave =
    previousRoom && typedValues.every(text => text === '');
  const hasSpaceForNextRoom =
    getCaptureAllowance(captures, 'room').remainingCount > 1;

  const save = useAsyncAction(async (values, { addsNext }) => {
    const fields = toRoomFields(values);
    await dispatch(addRoom({ estimateId, fields }));
    clearDraft();
    if (addsNext && hasSpaceForNextRoom) {
      form.reset(createBlankRoomValues(fields));
      scrollRef.current?.scrollTo({ y: 0 });
    } else {
      navigation.goBack();
    }
  });
  const submitRoom = options =>
    form.handleSubmit(values => save.run(values, options))();

  const footer = (
    <>
      {save.error && (
        <Notice tone="danger" message={describeError(save.error)} />
      )}
      <FloorTotal
        estimateId={estimateId}
        minRoomCount={1}
        style={styles.total}
      />
      <Row gap={spacing.sm} stacksOnLargeText>
        <Button
          title={hasNothingToSave ? 'Done' : 'Save'}
          variant="text"
          onPress={
            hasNothingToSave
              ? () => navigation.goBack()
              : () => submitRoom({ addsNext: false })
          }
        />
        <Button
          title="Save and add next room"
          style={styles.next}
          onPress={() => submitRoom({ addsNext: true })}
        />
      </Row>
    </>
  );

  return (
    <CaptureDetailScreen title="Measure" scrollRef={scrollRef} footer={footer}>
      {children}
      <RoomInputs form={form} estimateId={estimateId} />
    </CaptureDetailScreen>
  );
}

const styles = StyleSheet.create({
  total: { marginBottom: spacing.xs },
  next: { flexGrow: 1, flexShrink: 1 },
});
