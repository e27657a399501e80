import { Circle } from './Circle';
import { Icon } from './Icon';

/** @param {{icon: string, tone?: import('../theme/colors').Tone, size?: number}} props */
export function IconCircle({ icon, tone = 'primary', size = 40, style }) {
  return (
    <Circle size={size} tone={tone} style={style}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone} />
    </Circle>
  );
}
