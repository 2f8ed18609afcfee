import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';

import {Icon, IconTile, type IconName} from '@/components/Icon';
import {ProgressRing} from '@/components/ProgressRing';
import {ThemedText} from '@/components/ThemedText';
import type {Tone} from '@/styles/themes';
import {RADIUS} from '@/styles/tokens';
import {createThemedStyles} from '@/styles/useTheme';

const ART_SIZE = 220;
const SATELLITE_SIZE = 48;

export function RingArt() {
  const {t} = useTranslation('onboarding');
  return (
    <ProgressRing
      size={ART_SIZE}
      dayCount={7}
      fraction={2.6 / 7}
      label={t('fast.title')}>
      <ThemedText variant="display" color="onHeader">
        {t('ringDay')}
      </ThemedText>
      <ThemedText
        variant="subheading"
        color="onHeaderSecondary"
        allowFontScaling={false}>
        {t('ringTotal')}
      </ThemedText>
    </ProgressRing>
  );
}

export function MarkArt() {
  return (
    <Image
      source={require('../../../assets/brand/splash.png')}
      style={{width: ART_SIZE, height: ART_SIZE}}
    />
  );
}

interface OrbitArtProps {
  icon: IconName;
  satellites: readonly {icon: IconName; tone: Tone}[];
}

/** A large icon with small tiles spaced evenly on a circle around it. */
export function OrbitArt({icon, satellites}: OrbitArtProps) {
  const styles = useStyles();
  return (
    <View style={styles.orbit}>
      <View style={styles.halo}>
        <View style={styles.center}>
          <Icon name={icon} size={56} color="onHeaderButton" />
        </View>
      </View>
      {satellites.map((satellite, index) => {
        const angle = ((index + 0.4) / satellites.length) * 2 * Math.PI;
        const transform = [
          {translateX: (Math.sin(angle) * ART_SIZE) / 2},
          {translateY: (-Math.cos(angle) * ART_SIZE) / 2},
        ];
        return (
          <View key={index} style={{position: 'absolute', transform}}>
            <IconTile
              name={satellite.icon}
              tone={satellite.tone}
              size={SATELLITE_SIZE}
            />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  orbit: {
    width: ART_SIZE,
    height: ART_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.headerControl,
  },
  halo: {
    padding: 16,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.headerControl,
  },
  center: {
    width: 116,
    height: 116,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.headerButton,
  },
}));
