import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { IconBadge, type IconBadgeProps } from './IconBadge';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';
import { useTheme } from '../../contexts/theme';

export const FIELD_ICON_SIZE = 34;

interface FieldRowProps
  extends Omit<ListRowProps, 'variant' | 'leading'>, Pick<IconBadgeProps, 'icon' | 'color'> {
  /** Replaces the subtitle. */
  error?: string;
}

/** A setting or form field: an icon, a name, its value, and a chevron when it opens something. */
export function FieldRow({ icon, color, error, ...props }: FieldRowProps): ReactNode {
  return (
    <ListRow
      variant="field"
      leading={<IconBadge icon={icon} color={color} size={FIELD_ICON_SIZE} shape="square" />}
      hasChevron={props.onPress !== undefined}
      {...props}
      {...(error && { subtitle: error, subtitleColor: 'error' })}
    />
  );
}

interface SwitchRowProps extends Pick<FieldRowProps, 'icon' | 'color' | 'title' | 'subtitle'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row toggles, since a native switch is smaller than 44 pt. Screen readers get the switch. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable accessible={false} focusable={false} role="none" onPress={() => onChange(!isOn)}>
      <FieldRow
        {...props}
        trailing={
          <View>
            <Switch
              aria-label={props.title}
              value={isOn}
              onValueChange={onChange}
              trackColor={{ false: colors.switchOff, true: colors.switchOn }}
              thumbColor={colors.onGradient}
            />
          </View>
        }
      />
    </Touchable>
  );
}
