import {LinearGradient} from 'expo-linear-gradient';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '@/components/Button';
import {Column, Row} from '@/components/Layout';
import {navigateBack} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';
import {CONTENT_COLUMN, RADIUS, SCREEN_PADDING, SPACING} from '@/styles/tokens';

import {Artwork} from '../artwork/Artwork';
import {getScene} from '../artwork/scenes';
import type {Track} from '../tracks';
import {SpeedControl} from './SpeedControl';

/** The artwork's share of the window's height. A prayer leaves more room for its text. */
const HEIGHT_FRACTIONS = {prayer: 0.28, music: 0.35};
const STATUS_BAR_SCRIM = [
  'rgba(10, 13, 26, 0.5)',
  'rgba(10, 13, 26, 0)',
] as const;

/** The landscape fades into its darkest color, which keeps a title of any length readable. */
export function PlayerHeader({track}: {track: Track}) {
  const {t} = useTranslation(['worship', 'common']);
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const artworkHeight = height * HEIGHT_FRACTIONS[track.kind];
  const [, , groundColor] = getScene(track.id).palette.land;
  return (
    <View style={[styles.header, {backgroundColor: groundColor}]}>
      <View style={{height: artworkHeight}}>
        <Artwork
          trackId={track.id}
          aspectRatio={width / artworkHeight}
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient
          colors={[`${groundColor}00`, groundColor]}
          style={styles.fade}
        />
        <LinearGradient
          colors={STATUS_BAR_SCRIM}
          style={{height: insets.top + SPACING.lg}}
        />
        <Row justify="space-between" style={styles.column}>
          <ControlBackdrop color={groundColor}>
            <IconButton
              label={t('common:back')}
              icon="chevron-back"
              variant="header"
              onPress={navigateBack}
            />
          </ControlBackdrop>
          {track.kind === 'prayer' && (
            <ControlBackdrop color={groundColor}>
              <SpeedControl />
            </ControlBackdrop>
          )}
        </Row>
      </View>
      <Column gap="xs" style={styles.column}>
        <ThemedText
          role="heading"
          variant="title"
          color="onHeader"
          maxFontSizeMultiplier={1.15}>
          {track.title}
        </ThemedText>
        <ThemedText
          variant="label"
          color="onHeaderSecondary"
          maxFontSizeMultiplier={1.3}>
          {track.kind === 'music'
            ? t('player.hymnByline', {author: track.author, year: track.year})
            : t(
                track.isVoiceSynthesized
                  ? 'player.synthesizedByline'
                  : 'guidedPrayer',
              )}
        </ThemedText>
      </Column>
    </View>
  );
}

/** Header controls are translucent, and the sky behind them can be pale. */
function ControlBackdrop({
  color,
  children,
}: PropsWithChildren<{color: string}>) {
  return (
    <View style={{borderRadius: RADIUS.pill, backgroundColor: color}}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: SPACING.xl,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  fade: {position: 'absolute', left: 0, right: 0, bottom: -1, height: '28%'},
  column: {...CONTENT_COLUMN, paddingHorizontal: SCREEN_PADDING},
});
