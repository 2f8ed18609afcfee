import {View, type ViewProps, type ViewStyle} from 'react-native';

import {SPACING} from '@/styles/tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that is left in the parent. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: LayoutProps) {
  return (
    <View
      {...viewProps}
      style={[
        {gap: gap && SPACING[gap], alignItems: align, justifyContent: justify},
        isFlexible && {flex: 1},
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  isWrapping,
  style,
  ...layoutProps
}: LayoutProps & {isWrapping?: boolean}) {
  return (
    <Column
      {...layoutProps}
      align={align}
      style={[
        {flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap'},
        style,
      ]}
    />
  );
}
