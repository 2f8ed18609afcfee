import {useTranslation} from 'react-i18next';

import {HeaderTabs} from '@/components/HeaderTabs';
import {ScreenHeader} from '@/components/ScreenHeader';
import {TextSpan} from '@/components/ThemedText';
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
      eyebrow={t(isOffline ? 'header.offline' : 'header.eyebrow')}
      title={
        fastingCount === undefined ? (
          t('title')
        ) : (
          <TextSpan style={TEXT_VARIANTS.display}>
            {t('header.count', {fastingCount})}{' '}
            <TextSpan style={[TEXT_VARIANTS.subheading, {lineHeight: 46}]}>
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
