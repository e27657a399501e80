import { useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectCapture, selectCaptureRoomScan } from '../../store/captures';
import { selectEstimate } from '../../store/estimates';

/** Keeps a deleted record on screen, so that the screen can close without flickering. */
function useLastDefined(record) {
  const lastRecord = useRef(record);
  lastRecord.current = record ?? lastRecord.current;
  return lastRecord.current;
}

/**
 * Reads the records of a screen that the Capture screen opened, and has therefore loaded.
 *
 * @param {{params: {estimateId: string, captureId?: string}}} route
 * @returns {{estimateId: string, capture?: object, room?: object, isReadOnly: boolean}}
 */
export function useCaptureRoute({ params: { estimateId, captureId } }) {
  const isReadOnly = useSelector(
    state => selectEstimate(state, estimateId)?.status !== 'draft',
  );
  const capture = useSelector(
    state => captureId && selectCapture(state, captureId),
  );
  const room = useSelector(
    state => captureId && selectCaptureRoomScan(state, captureId),
  );
  return {
    estimateId,
    capture: useLastDefined(capture),
    room: useLastDefined(room),
    isReadOnly,
  };
}
