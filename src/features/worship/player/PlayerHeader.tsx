import {LinearGradient} from 'expo-linear-gradient';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '@/components/Button';
import {Column, Row} from '@/components/Layout';
import {navigateBack} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';
import {CONTENT_COLUMN, RADIUS, SCREEN_PADDING, SPACING} from '@/styles/tokens';

import {Artwork} from '../artwork/Artwork';
import type {Track} from '../tracks';
import {SpeedControl} from './SpeedControl';

/** A prayer leaves more of the screen to its text. */
const HEIGHT_FRACTIONS = {prayer: 0.36, music: 0.44};
/** Darkens the artwork behind the white controls and title. */
const SCRIM_COLORS = [
  'rgba(10, 13, 26, 0.6)',
  'rgba(10, 13, 26, 0)',
  'rgba(10, 13, 26, 0)',
  'rgba(10, 13, 26, 0.8)',
] as const;
const SCRIM_LOCATIONS = [0, 0.38, 0.48, 0.95] as const;

export function PlayerHeader({track}: {track: Track}) {
  const {t} = useTranslation(['worship', 'common']);
  const insets = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();
  return (
    <View style={styles.header}>
      <Artwork trackId={track.id} style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={SCRIM_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
      <Column
        gap="xxxl"
        justify="space-between"
        style={[
          styles.content,
          {
            minHeight: windowHeight * HEIGHT_FRACTIONS[track.kind],
            paddingTop: insets.top + SPACING.lg,
          },
        ]}>
        <Row justify="space-between">
          <IconButton
            label={t('common:back')}
            icon="chevron-back"
            variant="header"
            onPress={navigateBack}
          />
          {track.kind === 'prayer' && <SpeedControl />}
        </Row>
        <Column gap="xs">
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
                    : 'kind.prayer',
                )}
          </ThemedText>
        </Column>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  content: {...CONTENT_COLUMN, padding: SCREEN_PADDING},
});
