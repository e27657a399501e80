import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { formatCount, formatNumber } from '../../../domain/format';
import { formatLength } from '../../../domain/lengths';
import { calculateRoomAreas } from '../../../domain/rooms';
import { RoomDiagram } from './RoomDiagram';

/**
 * A room's plan and areas. Accepts the props of ListRow.
 *
 * @param {{room: import('../../../domain/rooms').RoomDimensions & {name: string}}} props
 */
export function RoomSummary({ room, children, ...rowProps }) {
  const { floorAreaSqft, wallAreaSqft } = calculateRoomAreas(room);
  return (
    <ListRow
      title={room.name}
      subtitle={`${formatLength(room.heightFt)} ceiling · ${formatCount(room.openings, 'opening')}`}
      numberOfLines={2}
      leading={<RoomDiagram lengthFt={room.lengthFt} widthFt={room.widthFt} />}
      hasChevron={false}
      {...rowProps}
    >
      <Text variant="caption" color="text">
        <Text variant="label">{formatNumber(floorAreaSqft)}</Text>
        {' sq ft floor · '}
        <Text variant="label">{formatNumber(wallAreaSqft)}</Text>
        {'\u00a0wall'}
      </Text>
      {children}
    </ListRow>
  );
}
