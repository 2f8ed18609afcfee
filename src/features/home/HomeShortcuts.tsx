import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {PressableCard} from '@/components/Card';
import {IconTile} from '@/components/Icon';
import {Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {SPACING} from '@/styles/tokens';

const SHORTCUTS = [
  {name: 'worship', href: '/worship', icon: 'headset', tone: 'rose'},
  {name: 'learn', href: '/learn', icon: 'school', tone: 'sky'},
  {name: 'history', href: '/history', icon: 'stats-chart', tone: 'emerald'},
] as const;

export function HomeShortcuts() {
  const {t} = useTranslation('home');
  return (
    <Row gap="sm" align="stretch">
      {SHORTCUTS.map(({name, href, icon, tone}) => (
        <PressableCard
          key={name}
          label={t(`shortcuts.${name}`)}
          onPress={() => router.push(href)}
          style={styles.card}>
          <IconTile name={icon} tone={tone} />
          <ThemedText variant="label" isCentered maxFontSizeMultiplier={1.3}>
            {t(`shortcuts.${name}`)}
          </ThemedText>
        </PressableCard>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, alignItems: 'center', paddingHorizontal: SPACING.xs},
});
