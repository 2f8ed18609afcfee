import type {ReactNode} from 'react';
import type {UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {QueryContent} from '@/components/QueryContent';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {Skeleton, SkeletonBlock} from '@/components/Skeleton';

interface EntryLoaderProps<Data> {
  query: UseQueryResult<Data>;
  /** Returns a whole screen, header included. */
  children(data: Data): ReactNode;
}

/** Renders the loading and error screens of `query`, and `children` once it has data. */
export function EntryLoader<Data>({query, children}: EntryLoaderProps<Data>) {
  const {t} = useTranslation('journal');
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen
      header={
        <ScreenHeader title={t('title')} titleStyle="compact" hasBackButton />
      }>
      <QueryContent
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock width="60%" height={28} />
            <SkeletonBlock />
            <SkeletonBlock />
            <SkeletonBlock width="75%" />
          </Skeleton>
        }>
        {children}
      </QueryContent>
    </Screen>
  );
}
