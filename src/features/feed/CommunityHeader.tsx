import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {HeaderTabs} from '@/components/HeaderTabs';
import {ScreenHeader} from '@/components/ScreenHeader';
import {TextSpan} from '@/components/ThemedText';
import {THEMES} from '@/styles/themes';
import {RADIUS, SPACING} from '@/styles/tokens';
import {TEXT_VARIANTS} from '@/styles/typography';

const VIEWS = ['feed', 'groups'] as const;
export type CommunityView = (typeof VIEWS)[number];

interface CommunityHeaderProps {
  /** Undefined while unknown. */
  fastingCount: number | undefined;
  isOffline: boolean;
  view: CommunityView;
  onChangeView(view: CommunityView): void;
}

export function CommunityHeader({
  fastingCount,
  isOffline,
  view,
  onChangeView,
}: CommunityHeaderProps) {
  const {t} = useTranslation('feed');
  return (
    <ScreenHeader
      eyebrow={
        isOffline ? (
          t(
            fastingCount === undefined
              ? 'header.offlineWithoutCount'
              : 'header.offline',
          )
        ) : (
          <>
            <View style={styles.dotFrame}>
              <View style={styles.dot} />
            </View>
            {t('header.eyebrow')}
          </>
        )
      }
      title={
        fastingCount === undefined ? (
          <TextSpan style={styles.plainTitle}>{t('title')}</TextSpan>
        ) : (
          <TextSpan style={TEXT_VARIANTS.display}>
            {t('header.count', {fastingCount})}{' '}
            <TextSpan style={styles.countLabel}>
              {t('header.fastingNow')}
            </TextSpan>
          </TextSpan>
        )
      }
      mountainHeight={70}>
      <HeaderTabs
        label={t('title')}
        options={VIEWS.map(value => ({value, label: t(`header.${value}`)}))}
        value={view}
        onChange={onChangeView}
      />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  // A view inside text ignores margins on the phone, so the frame holds the gap.
  dotFrame: {width: 10 + SPACING.sm, height: 10},
  dot: {
    width: 10,
    height: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: THEMES.dark.colors.emerald,
  },
  // As high as the count, so that the header keeps its height when that arrives.
  plainTitle: {
    ...TEXT_VARIANTS.title,
    lineHeight: TEXT_VARIANTS.display.lineHeight,
  },
  countLabel: {
    ...TEXT_VARIANTS.subheading,
    lineHeight: TEXT_VARIANTS.display.lineHeight,
  },
});
