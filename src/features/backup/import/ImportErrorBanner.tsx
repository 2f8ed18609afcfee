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

  function formatProblem() {
    if (!('table' in problem)) {
      return t(`problems.${problem.reason}`, {limit: MAX_FILE_MEGABYTES});
    }
    const {reason, table, index, field} = problem;
    const key = reason === 'invalidRecord' && field ? 'invalidField' : reason;
    return t(`problems.${key}`, {
      record: t(`records.${table}`),
      number: index + 1,
      field: field ?? '',
    });
  }

  return (
    <Banner
      icon="alert-circle"
      tone="rose"
      title={t('problems.title')}
      message={formatProblem()}
    />
  );
}
