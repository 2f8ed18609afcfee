import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {Icon} from '@/components/Icon';
import {Touchable} from '@/components/Touchable';
import {MIN_TOUCH_TARGET, RADIUS} from '@/styles/tokens';
import {useTheme} from '@/styles/useTheme';

import {usePlayer, usePlayerState} from '../playback/PlayerProvider';
import {isActive} from '../playback/playerState';

export function PlayButton({size}: {size: number}) {
  const {t} = useTranslation('worship');
  const {colors} = useTheme();
  const player = usePlayer();
  const shouldPause = usePlayerState(isActive);
  const isLoading = usePlayerState(({status}) => status === 'loading');
  return (
    <Touchable
      label={t(shouldPause ? 'player.pause' : 'player.play')}
      hitSlop={Math.max(0, (MIN_TOUCH_TARGET - size) / 2)}
      onPress={() => (shouldPause ? player.pause() : player.resume())}
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        // The triangle's visual center is left of its glyph's center.
        paddingLeft: shouldPause ? 0 : size / 16,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.primary,
      }}>
      {isLoading ? (
        <ActivityIndicator color={colors.onPrimary} aria-hidden />
      ) : (
        <Icon
          name={shouldPause ? 'pause' : 'play'}
          size={size * 0.46}
          color="onPrimary"
        />
      )}
    </Touchable>
  );
}
