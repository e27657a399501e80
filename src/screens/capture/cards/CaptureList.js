import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { filterCapturesByKind } from '../../../domain/captures';
import { ImageGroupCard } from './ImageGroupCard';
import { RoomCard } from './RoomCard';
import { MeasurementCard, NoteCard } from './RowCards';
import { VoiceCard } from './VoiceCard';

const CARDS = {
  text: NoteCard,
  voice: VoiceCard,
  room: RoomCard,
  measure: MeasurementCard,
};
const ROUTE_NAMES = {
  text: 'TextNote',
  voice: 'VoiceNote',
  room: 'Measure',
  measure: 'Measure',
  photo: 'ImageViewer',
  document: 'ImageViewer',
};

/** Opens the screen that shows and edits `capture`. */
export function openCapture(navigation, { id, estimateId, kind }) {
  navigation.navigate(ROUTE_NAMES[kind], { estimateId, captureId: id });
}

const SingleCaptureCard = memo(function SingleCaptureCard({
  capture,
  isReadOnly,
}) {
  const navigation = useNavigation();
  const KindCard = CARDS[capture.kind];
  return (
    <KindCard
      capture={capture}
      isReadOnly={isReadOnly}
      onOpen={() => openCapture(navigation, capture)}
    />
  );
});

/**
 * Lists the newest capture first. Photos share one card, at the position of the newest, and
 * so do document pages.
 *
 * @param {{captures: object[], isReadOnly: boolean}} props `captures` is oldest first.
 */
export function CaptureList({ captures, isReadOnly }) {
  const navigation = useNavigation();
  const imageGroups = {
    photo: filterCapturesByKind(captures, 'photo'),
    document: filterCapturesByKind(captures, 'document'),
  };

  return [...captures].reverse().map(capture => {
    const group = imageGroups[capture.kind];
    if (!group) {
      return (
        <SingleCaptureCard
          key={capture.id}
          capture={capture}
          isReadOnly={isReadOnly}
        />
      );
    }
    return (
      capture === group[group.length - 1] && (
        <ImageGroupCard
          key={capture.kind}
          captures={group}
          onOpen={image => openCapture(navigation, image)}
        />
      )
    );
  });
}
