import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/Button';
import {HeaderTabs} from '@/components/HeaderTabs';
import {ScreenFrame} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';

import {PastFastSheet} from './edit/PastFastSheet';
import {GrowthView} from './growth/GrowthView';
import {FastsView} from './list/FastsView';
import {TotalsStats} from './list/TotalsStats';

const VIEWS = ['fasts', 'growth'] as const;

export function HistoryScreen() {
  const {t} = useTranslation('history');
  const [view, setView] = useState<(typeof VIEWS)[number]>('fasts');
  const [isAdding, setIsAdding] = useState(false);
  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={t('title')}
          hasBackButton
          actions={
            <IconButton
              label={t('add.title')}
              icon="add"
              variant="header"
              onPress={() => setIsAdding(true)}
            />
          }>
          <HeaderTabs
            label={t('views.label')}
            options={VIEWS.map(value => ({value, label: t(`views.${value}`)}))}
            value={view}
            onChange={setView}
          />
          {view === 'fasts' && <TotalsStats />}
        </ScreenHeader>
      }>
      {view === 'fasts' ? (
        <FastsView onAddPastFast={() => setIsAdding(true)} />
      ) : (
        <GrowthView />
      )}
      {isAdding && <PastFastSheet onClose={() => setIsAdding(false)} />}
    </ScreenFrame>
  );
}
