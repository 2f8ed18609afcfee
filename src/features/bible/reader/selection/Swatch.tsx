import {StyleSheet} from 'react-native';

import {Icon, type IconName} from '@/components/Icon';
import {Touchable, type TouchableProps} from '@/components/Touchable';
import type {ColorName} from '@/styles/themes';
import {MIN_TOUCH_TARGET} from '@/styles/tokens';

const SWATCH_SIZE = 36;

interface SwatchProps extends TouchableProps {
  fill: string;
  icon?: IconName;
  iconColor: ColorName;
}

export function Swatch({
  fill,
  icon,
  iconColor,
  ...touchableProps
}: SwatchProps) {
  return (
    <Touchable
      {...touchableProps}
      hitSlop={(MIN_TOUCH_TARGET - SWATCH_SIZE) / 2}
      style={[styles.swatch, {backgroundColor: fill}]}>
      {icon && <Icon name={icon} color={iconColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: SWATCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
