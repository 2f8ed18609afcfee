import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyContent} from './EmptyContent';
import {CardSkeleton} from './Skeleton';

export function LoadError({onRetry}: {onRetry(): void}) {
  const {t} = useTranslation();
  return (
    <EmptyContent
      icon="alert-circle"
      tone="rose"
      title={t('loadFailed.title')}
      message={t('loadFailed.message')}
      action={{label: t('tryAgain'), onPress: onRetry}}
    />
  );
}

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & {refetch(): unknown};
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders the loading and error states of `query`, and `children` once it has data. */
export function QueryContent<Data>({
  query,
  skeleton = <CardSkeleton />,
  children,
}: QueryContentProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.isError ? (
    <LoadError onRetry={() => query.refetch()} />
  ) : (
    skeleton
  );
}
