import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  CAPTURE_NOUNS,
  filterCapturesByKind,
  getCaptureAllowance,
} from '../../domain/captures';
import { formatCount } from '../../domain/format';
import { deriveRoom } from '../../domain/roomGeometry';
import { addRoom } from '../../store/captures';
import { useDevice } from '../../store/deviceContext';
import { describeError } from '../../store/errors';
import { useAsyncAction } from '../../store/useAsyncAction';
import { addImage } from './images/addImage';

/** Each way to add a capture, with the permission that it needs and what that is for. */
const SOURCES = {
  note: { kind: 'text', routeName: 'TextNote' },
  measure: { kind: 'measure', routeName: 'Measure' },
  voice: {
    kind: 'voice',
    routeName: 'VoiceRecorder',
    permission: 'microphone',
    purpose: 'record voice notes',
  },
  camera: {
    kind: 'photo',
    routeName: 'Camera',
    permission: 'camera',
    purpose: 'take photos',
  },
  library: {
    kind: 'photo',
    permission: 'photos',
    purpose: 'add photos from your library',
  },
  documentScanner: {
    kind: 'document',
    permission: 'camera',
    purpose: 'scan documents',
  },
  roomScanner: { kind: 'room', permission: 'camera', purpose: 'scan rooms' },
};

/**
 * Starts each source of captures, after checking the estimate's limits and the permission.
 *
 * @param {string} estimateId
 * @param {object[]} captures The estimate's captures.
 * @returns {{
 *   startSource: (sourceName: keyof typeof SOURCES) => Promise<void>,
 *   denial: {permission: string, purpose: string} | null,
 *   failureMessage: string | null,
 *   importProgress: {noun: string, index: number, count: number} | null,
 * }}
 */
export function useCaptureSources(estimateId, captures) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const device = useDevice();
  const [denial, setDenial] = useState(null);
  const [failureMessage, setFailureMessage] = useState(null);
  const [importProgress, setImportProgress] = useState(null);

  // The user returns from the system settings, where they may have granted the permission.
  useEffect(() => {
    if (denial) {
      return device.lifecycle.subscribe(async isForeground => {
        if (
          isForeground &&
          (await device.permissions.isGranted(denial.permission))
        ) {
          setDenial(null);
        }
      });
    }
  }, [denial, device]);

  // Runs in the background, so that the user can add other kinds meanwhile. Never rejects.
  async function importImages(kind, files) {
    const noun = CAPTURE_NOUNS[kind];
    const { remainingCount, limitMessage } = getCaptureAllowance(
      captures,
      kind,
    );
    const acceptedFiles = files.slice(0, remainingCount);
    let skippedCount = files.length - acceptedFiles.length;
    let cause = limitMessage;
    for (const [index, { uri }] of acceptedFiles.entries()) {
      setImportProgress({ noun, index, count: acceptedFiles.length });
      try {
        await dispatch(addImage(device.images, { estimateId, kind, uri }));
      } catch (error) {
        skippedCount += 1;
        cause = error.code
          ? describeError(error)
          : 'The picture couldn’t be read.';
      }
    }
    setImportProgress(null);
    if (skippedCount > 0) {
      setFailureMessage(
        `${formatCount(skippedCount, noun)} not added. ${cause}`,
      );
    }
  }

  // The room is saved before the user checks it, so that leaving the form loses no scan.
  async function scanRoom() {
    const geometry = await device.roomScanner.scanRoom();
    if (!geometry) {
      return;
    }
    const room = deriveRoom(geometry);
    if (!room) {
      setFailureMessage(
        'The scan didn’t find enough walls. Scan again more slowly, or type the room in Measure.',
      );
      return;
    }
    const { outlineAreaSqft, ...dimensions } = room;
    const name = `Room ${filterCapturesByKind(captures, 'room').length + 1}`;
    const captureId = await dispatch(
      addRoom({ estimateId, fields: { name, ...dimensions } }),
    );
    navigation.navigate('Measure', {
      estimateId,
      captureId,
      scan: { outlineAreaSqft },
    });
  }

  async function openSource(sourceName, remainingCount) {
    if (sourceName === 'library') {
      importImages(
        'photo',
        (await device.imagePicker.pickImages({ limit: remainingCount })) ?? [],
      );
    } else if (sourceName === 'documentScanner') {
      importImages(
        'document',
        (await device.documentScanner.scanPages()) ?? [],
      );
    } else if (sourceName === 'roomScanner') {
      await scanRoom();
    } else {
      navigation.navigate(SOURCES[sourceName].routeName, { estimateId });
    }
  }

  const start = useAsyncAction(async sourceName => {
    const { kind, permission, purpose } = SOURCES[sourceName];
    const { remainingCount, limitMessage } = getCaptureAllowance(
      captures,
      kind,
    );
    setDenial(null);
    setFailureMessage(null);
    if (remainingCount === 0) {
      setFailureMessage(limitMessage);
    } else if (
      permission &&
      (await device.permissions.request(permission)) === 'denied'
    ) {
      setDenial({ permission, purpose });
    } else {
      await openSource(sourceName, remainingCount);
    }
  });

  return {
    startSource: start.run,
    denial,
    failureMessage: start.error ? describeError(start.error) : failureMessage,
    importProgress,
  };
}
