import Ionicons from '@expo/vector-icons/Ionicons';
import type {ComponentProps} from 'react';
import {View} from 'react-native';

import type {ColorName, Tone} from '@/styles/themes';
import {useTheme} from '@/styles/useTheme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({name, size = 20, color = 'textSecondary'}: IconProps) {
  const {colors} = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone | 'header';
  size?: number;
}

export function IconTile({name, tone = 'primary', size = 40}: IconTileProps) {
  const {colors} = useTheme();
  const isOnHeader = tone === 'header';
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.35,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor:
          colors[isOnHeader ? 'headerControl' : (`${tone}Tint` as const)],
      }}>
      <Icon
        name={name}
        size={size / 2}
        color={isOnHeader ? 'onHeader' : tone}
      />
    </View>
  );
}
