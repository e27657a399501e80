import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { formatQuantity } from '../../../domain/format';
import {
  addCapture,
  deleteCapture,
  updateRoomScan,
} from '../../../store/captures';
import { describeError } from '../../../store/errors';
import { useAsyncAction } from '../../../store/useAsyncAction';
import { useFormDraft } from '../../../store/useFormDraft';
import { RestoredDraftNotice } from '../../forms/RestoredDraftNotice';
import { SaveButton } from '../../forms/SaveButton';
import { CaptureDetailScreen } from '../CaptureDetailScreen';
import { toRoomFields, toRoomValues } from './roomFields';
import { RoomInputs } from './RoomInputs';
import { RoomSummary } from './RoomSummary';

function ScanNotice({ room, outlineAreaSqft, onUseOutline }) {
  if (!outlineAreaSqft) {
    return (
      <Notice
        tone="assistant"
        icon="cube-scan"
        title="Scanned."
        message="Name the room, count its doors and windows, and correct anything that your tape says is off."
      />
    );
  }
  const outlineArea = formatQuantity(outlineAreaSqft, 'sqft');
  return (
    <Notice
      tone="warning"
      title="This room isn’t a rectangle."
      message={`Length × width gives ${formatQuantity(room.floorAreaSqft, 'sqft')}, but the floor inside the scanned walls is about ${outlineArea}.`}
      action={{
        label: `Save only the ${outlineArea} floor`,
        onPress: onUseOutline,
      }}
    />
  );
}

/**
 * @param {object} props
 * @param {object} props.capture
 * @param {object} props.room
 * @param {{outlineAreaSqft: number | null}} [props.scan] Set when the room has just been scanned.
 * @param {boolean} props.isReadOnly
 */
export function SavedRoomForm({ capture, room, scan, isReadOnly }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [original] = useState(room);
  const form = useForm({ defaultValues: toRoomValues(room) });
  const draft = useFormDraft(`room:${capture.id}`, form);

  function closeForm() {
    draft.clearDraft();
    navigation.goBack();
  }

  const save = useAsyncAction(async values => {
    await dispatch(
      updateRoomScan({ id: room.id, fields: toRoomFields(values), original }),
    );
    closeForm();
  });
  const replaceWithOutlineArea = useAsyncAction(async ({ name }) => {
    const fields = {
      kind: 'measure',
      label: name.trim(),
      value: scan.outlineAreaSqft,
      unit: 'sqft',
    };
    await dispatch(addCapture({ estimateId: capture.estimateId, fields }));
    await dispatch(deleteCapture(capture.id));
    closeForm();
  });

  return (
    <CaptureDetailScreen
      title={scan ? 'Check the scan' : 'Room'}
      capture={capture}
      isReadOnly={isReadOnly}

      footer={
        !isReadOnly && (
          <SaveButton title="Save room" form={form} action={save} />
        )
      }
    >
      {scan && (
        <ScanNotice
          room={original}
          outlineAreaSqft={scan.outlineAreaSqft}
          onUseOutline={form.handleSubmit(replaceWithOutlineArea.run)}
        />
      )}
      {replaceWithOutlineArea.error && (
        <Notice
          tone="danger"
          message={describeError(replaceWithOutlineArea.error)}
        />
      )}
      {isReadOnly ? (
        <Card isPadded={false}>
          <RoomSummary room={room} />
        </Card>
      ) : (
        <>
          <RestoredDraftNotice form={form} draft={draft} />
          <RoomInputs
            form={form}
            estimateId={capture.estimateId}
            roomId={room.id}
          />
        </>
      )}
    </CaptureDetailScreen>
  );
}
