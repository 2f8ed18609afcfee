import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {EmptyContent} from '@/components/EmptyContent';
import {Column} from '@/components/Layout';
import {QueryContent} from '@/components/QueryContent';
import {ListScreen, Screen} from '@/components/Screen';
import {SectionLabel} from '@/components/Section';

import {useFastList} from '../data/useHistory';
import {FastCalendar} from './FastCalendar';
import {FastCard} from './FastCard';
import {HoursBreakdown} from './HoursBreakdown';

export function FastsView({onAddPastFast}: {onAddPastFast(): void}) {
  const {t} = useTranslation('history');
  const query = useFastList();
  const summaries = query.data;

  if (!summaries?.length) {
    return (
      <Screen>
        <QueryContent query={query}>
          {() => (
            <EmptyContent
              icon="calendar"
              title={t('empty.title')}
              message={t('empty.message')}
              action={{
                label: t('choosePlan'),
                onPress: () => router.dismissTo('/plans'),
              }}>
              <Button
                label={t('empty.addPast')}
                variant="ghost"
                onPress={onAddPastFast}
              />
            </EmptyContent>
          )}
        </QueryContent>
      </Screen>
    );
  }
  return (
    <ListScreen
      data={summaries}
      keyExtractor={({fast}) => fast.id}
      renderItem={({item}) => <FastCard {...item} />}
      onEndReached={() => query.fetchNextPage({cancelRefetch: false})}
      ListHeaderComponent={
        <Column gap="md">
          <FastCalendar />
          <HoursBreakdown />
          <SectionLabel>{t('listTitle')}</SectionLabel>
        </Column>
      }
    />
  );
}
