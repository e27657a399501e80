import { useState } from 'react';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useCaptureRoute } from '../useCaptureRoute';
import { MeasurementForm } from './MeasurementForm';
import { NewRoomForm } from './NewRoomForm';
import { SavedRoomForm } from './SavedRoomForm';

const KIND_OPTIONS = [
  { value: 'room', label: 'Whole room' },
  { value: 'measure', label: 'Single value' },
];

/** Route params: `{estimateId, captureId?, scan?}`. Adds or edits a room or a measurement. */
export function MeasureScreen({ route }) {
  const { estimateId, capture, room, isReadOnly } = useCaptureRoute(route);
  const [newKind, setNewKind] = useState('room');

  if (room) {
    return (
      <SavedRoomForm
        capture={capture}
        room={room}
        scan={route.params.scan}
        isReadOnly={isReadOnly}
      />
    );
  }
  const Form = capture || newKind === 'measure' ? MeasurementForm : NewRoomForm;
  return (
    <Form estimateId={estimateId} capture={capture} isReadOnly={isReadOnly}>
      {!capture && (
        <SegmentedControl
          label="What to measure"
          options={KIND_OPTIONS}
          value={newKind}
          onChange={setNewKind}
        />
      )}
    </Form>
  );
}
