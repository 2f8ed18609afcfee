import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';

import {
  BackupFileError,
  MAX_FILE_MEGABYTES,
  type FileProblem,
} from '../data/backupFile';

export function ImportErrorBanner({error}: {error: Error}) {
  const {t} = useTranslation('backup');
  const problem: FileProblem =
    error instanceof BackupFileError ? error.problem : {reason: 'unreadable'};
  const message =
    problem.reason === 'invalidRecord'
      ? t(problem.field ? 'problems.invalidField' : 'problems.invalidRecord', {
          record: t(`records.${problem.table}`),
          number: problem.index + 1,
          field: problem.field ?? '',
        })
      : t(`problems.${problem.reason}`, {limit: MAX_FILE_MEGABYTES});
  return (
    <Banner
      icon="alert-circle"
      tone="rose"
      title={t('problems.title')}
      message={message}
    />
  );
}
