import {View} from 'react-native';

import {ThemedText} from '@/components/ThemedText';
import type {Tone} from '@/styles/themes';
import {useTheme} from '@/styles/useTheme';

const SIZE = 40;
const TONES: Tone[] = ['primary', 'amber', 'sky', 'emerald', 'rose'];

/** A person's initial, in a color that follows from it. Decorative: the name stands beside it. */
export function Avatar({displayName}: {displayName: string}) {
  const {colors} = useTheme();
  const [initial = ''] = Array.from(displayName.trim().toUpperCase());
  const tone = TONES[(initial.codePointAt(0) ?? 0) % TONES.length] ?? 'primary';
  return (
    <View
      aria-hidden
      style={{
        width: SIZE,
        height: SIZE,
        borderRadius: SIZE / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[`${tone}Tint`],
      }}>
      <ThemedText variant="bodyStrong" color={tone} allowFontScaling={false}>
        {initial}
      </ThemedText>
    </View>
  );
}
