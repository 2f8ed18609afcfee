import {useTranslation} from 'react-i18next';

import {QueryContent} from '@/components/QueryContent';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {Section} from '@/components/Section';

import {getPlanStatus, type PlanStatus} from './progress';
import {ReadingPlanCard} from './ReadingPlanCard';
import {usePlanProgressList} from './useReadingPlans';

const SECTION_STATUSES: PlanStatus[] = ['inProgress', 'notStarted', 'finished'];

export function ReadingPlansScreen() {
  const {t} = useTranslation('readingPlans');
  const query = usePlanProgressList();
  return (
    <Screen
      header={
        <ScreenHeader eyebrow={t('eyebrow')} title={t('title')} hasBackButton />
      }>
      <QueryContent query={query}>
        {progressList =>
          SECTION_STATUSES.map(status => {
            const cards = progressList
              .filter(progress => getPlanStatus(progress) === status)
              .map(progress => (
                <ReadingPlanCard key={progress.plan.id} progress={progress} />
              ));
            return (
              cards.length > 0 && (
                <Section key={status} title={t(`sections.${status}`)}>
                  {cards}
                </Section>
              )
            );
          })
        }
      </QueryContent>
    </Screen>
  );
}
