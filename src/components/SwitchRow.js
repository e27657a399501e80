import { Switch } from 'react-native';
import { useColors } from '../theme';
import { ListRow } from './ListRow';

/**
 * Accepts the props of ListRow.
 * @param {{title: string, isOn: boolean, onChange: (isOn: boolean) => void, isDisabled?: boolean}} props
 */
export function SwitchRow({ title, isOn, onChange, isDisabled, ...rowProps }) {
  const colors = useColors();
  return (
    <ListRow
      title={title}
      actions={
        <Switch
          aria-label={title}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.fieldBorder, true: colors.primary }}
          thumbColor={colors.onHeader}
          activeThumbColor={colors.onHeader}
        />
      }
      {...rowProps}
    />
  );
}
