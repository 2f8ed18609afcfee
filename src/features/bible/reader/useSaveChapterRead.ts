import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useToast} from '@/components/Toast';
import {useServices} from '@/services/ServicesContext';
import {useDatabaseMutation} from '@/services/storage';

import {saveChapterRead, type ChapterRead} from '../habit/chapterReads';
import {formatChapter} from '../text/verseRanges';

/** Stores `read` when `isRead` becomes true. The user cannot repeat that, so a failure offers a retry. */
export function useSaveChapterRead(isRead: boolean, read: ChapterRead): void {
  const {t} = useTranslation(['bible', 'common']);
  const {clock} = useServices();
  const showToast = useToast();
  const chapter = formatChapter(read);
  const {mutate} = useDatabaseMutation(
    (transaction, _input: void, now) =>
      saveChapterRead(transaction, read, now, clock.getTimeZone()),
    {
      meta: {isErrorHandled: () => true},
      onSuccess: () => showToast({message: t('reader.chapterRead', {chapter})}),
      onError: (): void =>
        showToast({
          message: t('reader.chapterReadFailed', {chapter}),
          isError: true,
          action: {label: t('common:tryAgain'), onPress: () => mutate()},
        }),
    },
  );

  useEffect(() => {
    if (isRead) mutate();
  }, [isRead, mutate]);
}
