import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {DownloadControl} from '@/components/DownloadControl';
import {EmptyContent} from '@/components/EmptyContent';
import {QueryContent} from '@/components/QueryContent';
import type {
  MediaQueryResult,
  UnavailableStatus,
} from '@/services/downloads/MediaDatabases';
import {useMediaCatalog} from '@/services/downloads/useDownloads';

import {BUNDLED_TRANSLATION} from './translation';
import {useChosenTranslation} from './useTranslations';

interface UnavailableContentProps {
  /** The id of a translation, or TOPICS_ID. */
  itemId: string;
  status: UnavailableStatus;
}

/** Offers the download of a file that is not installed, or says why it cannot be opened. */
function UnavailableContent({itemId, status}: UnavailableContentProps) {
  const {t} = useTranslation('downloads');
  const {translationId, chooseTranslation} = useChosenTranslation();
  const item = useMediaCatalog().data?.find(({id}) => id === itemId);
  if (!item) {
    return null;
  }
  const content =
    status === 'unsupported'
      ? t('unsupported', {returnObjects: true})
      : {
          title: item.title,
          message: t(
            `notInstalled.${item.kind === 'topics' ? 'topics' : 'translation'}`,
          ),
        };
  return (
    <EmptyContent icon="cloud-download" {...content}>
      <DownloadControl item={item} />
      {itemId === translationId && (
        <Button
          label={t('notInstalled.useBundled', {
            title: BUNDLED_TRANSLATION.title,
          })}
          variant="ghost"
          onPress={() => chooseTranslation(BUNDLED_TRANSLATION.id)}
        />
      )}
    </EmptyContent>
  );
}

interface BibleContentProps<Value> extends Omit<
  ComponentProps<typeof QueryContent<MediaQueryResult<Value>>>,
  'children'
> {
  itemId: string;
  children(value: Value): ReactNode;
}

/** QueryContent for a `useMediaDatabaseQuery` of `itemId`, which also covers an unavailable file. */
export function BibleContent<Value>({
  itemId,
  children,
  ...queryProps
}: BibleContentProps<Value>) {
  return (
    <QueryContent {...queryProps}>
      {result =>
        result.status === 'ready' ? (
          children(result.value)
        ) : (
          <UnavailableContent itemId={itemId} status={result.status} />
        )
      }
    </QueryContent>
  );
}
