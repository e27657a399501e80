import { useSelector } from 'react-redux';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatCount, formatQuantity } from '../../../domain/format';
import { sumFloorAreas } from '../../../domain/rooms';
import { selectRoomScans } from '../../../store/captures';

/** The floor area of an estimate's rooms, once it has `minRoomCount` of them. */
export function FloorTotal({ estimateId, minRoomCount, style }) {
  const rooms = useSelector(state => selectRoomScans(state, estimateId));
  if (rooms.length < minRoomCount) {
    return null;
  }
  const label = `Floor total, ${formatCount(rooms.length, 'room')}`;
  const area = formatQuantity(sumFloorAreas(rooms), 'sqft');
  return (
    <Row
      accessible
      role="status"
      aria-label={`${label}, ${area}`}
      justify="space-between"
      isWrapping
      style={style}
    >
      <Text color="textMuted">{label}</Text>
      <Text variant="title" color="assistant" isTabular>
        {area}
      </Text>
    </Row>
  );
}
