import { Switch } from 'react-native';

import { useTheme } from '../../styles/theme';
import { ListRow } from '../common/ListRow';

interface SwitchRowProps {
  label: string;
  /** One line of explanation. */
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  const { colors } = useTheme();

  return (
    <ListRow
      title={label}
      subtitle={description}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.inputBorder, true: colors.link }}
          thumbColor={colors.onMedia}
          ios_backgroundColor={colors.inputBorder}
        />
      }
    />
  );
}
