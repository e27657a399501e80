import { useEffect, useState } from 'react';
import { ActionMenuSheet } from '../../components/ActionMenuSheet';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PermissionNotice } from '../../components/PermissionNotice';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useDevice } from '../../store/deviceContext';

const TILE_GAP = 10;
const DENIAL_NOTICES = {
  microphone: { icon: 'microphone-off', title: 'Microphone access is off.' },
  camera: { icon: 'camera-off-outline', title: 'Camera access is off.' },
  photos: { icon: 'image-off-outline', title: 'Photo access is off.' },
};

function useCanScanRooms() {
  const { roomScanner } = useDevice();
  const [canScanRooms, setCanScanRooms] = useState(false);
  useEffect(() => {
    roomScanner
      .isSupported()
      .then(setCanScanRooms, () => setCanScanRooms(false));
  }, [roomScanner]);
  return canScanRooms;
}

function ImportProgress({ noun, index, count }) {
  const label = `Adding ${noun} ${index + 1} of ${count}`;
  return (
    <Card>
      <Text variant="label">{label}</Text>
      <ProgressBar label={label} progress={index / count} />
    </Card>
  );
}

/**
 * The buttons that add each kind of capture, and why the last one could not.
 *
 * @param {{sources: ReturnType<import('./useCaptureSources').useCaptureSources>}} props
 */
export function CaptureTiles({ sources }) {
  const { links } = useDevice();
  const canScanRooms = useCanScanRooms();
  const { startSource, denial, failureMessage, importProgress } = sources;
  const [isChoosingPhotoSource, setIsChoosingPhotoSource] = useState(false);

  const isImporting = Boolean(importProgress);

  return (
    <>
      {denial && (
        <PermissionNotice
          {...DENIAL_NOTICES[denial.permission]}
          message={`Turn it on to ${denial.purpose}. You can still add other captures.`}
          onOpenSettings={() => links.openSettings()}
        />
      )}
      {failureMessage && <Notice tone="danger" message={failureMessage} />}
      <Column gap={TILE_GAP}>
        <Row gap={TILE_GAP} align="stretch">
          <Tile
            icon="microphone"
            label="Voice"
            onPress={() => startSource('voice')}
          />
          <Tile
            icon="camera-outline"
            label="Photos"
            isDisabled={isImporting}
            onPress={() => setIsChoosingPhotoSource(true)}
          />
          {canScanRooms && (
            <Tile
              icon="cube-scan"
              label="Scan room"
              onPress={() => startSource('roomScanner')}
            />
          )}
        </Row>
        <Row gap={TILE_GAP} align="stretch">
          <Tile
            icon="text-long"
            label="Note"
            onPress={() => startSource('note')}
          />
          <Tile
            icon="tape-measure"
            label="Measure"
            onPress={() => startSource('measure')}
          />
          <Tile
            icon="file-document-outline"
            label="Document"
            isDisabled={isImporting}
            onPress={() => startSource('documentScanner')}
          />
        </Row>
      </Column>
      {importProgress && <ImportProgress {...importProgress} />}
      <ActionMenuSheet
        isVisible={isChoosingPhotoSource}
        title="Add photos"
        actions={[
          {
            label: 'Take photos',
            icon: 'camera-outline',
            onPress: () => startSource('camera'),
          },
          {
            label: 'Choose from library',
            icon: 'image-multiple-outline',
            onPress: () => startSource('library'),
          },
        ]}
        onClose={() => setIsChoosingPhotoSource(false)}
      />
    </>
  );
}
