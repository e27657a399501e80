import { Icon } from './Icon';
import { ListRow } from './ListRow';

/**
 * Accepts the props of ListRow; its `icon` is drawn without a disc.
 * @param {{isChecked: boolean, onChange: (isChecked: boolean) => void, icon?: string}} props
 */
export function CheckboxRow({ isChecked, onChange, icon, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      leading={icon && <Icon name={icon} color="primary" />}
      accessory={
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={isChecked ? 'primary' : 'textMuted'}
        />
      }
      {...rowProps}
    />
  );
}
