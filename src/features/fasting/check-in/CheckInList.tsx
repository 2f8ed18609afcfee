import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {ListRow} from '@/components/ListRow';
import {QueryContent} from '@/components/QueryContent';
import {Section} from '@/components/Section';
import {CardSkeleton} from '@/components/Skeleton';

import {useCheckIns} from '../data/useFasts';
import type {Fast} from '../types';
import {CheckInRow} from './CheckInRow';

const PAGE_SIZE = 5;

export function CheckInList({fast}: {fast: Fast}) {
  const {t} = useTranslation('fasting');
  const checkInsQuery = useCheckIns(fast.id);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Section title={t('checkIn.listTitle')}>
      <QueryContent
        query={checkInsQuery}
        skeleton={<CardSkeleton cardCount={1} />}>
        {checkIns => (
          <>
            <RowGroup>
              {checkIns.length === 0 && (
                <ListRow
                  icon="heart-outline"
                  title={t('checkIn.emptyTitle')}
                  subtitle={t('checkIn.emptyMessage')}
                />
              )}
              {checkIns.slice(0, visibleCount).map(checkIn => (
                <CheckInRow key={checkIn.id} fast={fast} checkIn={checkIn} />
              ))}
            </RowGroup>
            {checkIns.length > visibleCount && (
              <Button
                label={t('checkIn.showEarlier')}
                variant="ghost"
                onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
              />
            )}
          </>
        )}
      </QueryContent>
    </Section>
  );
}
