import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {playSuccessHaptic} from '@/components/haptics';
import {SwitchRow} from '@/components/ListRow';
import {Sheet} from '@/components/Sheet';
import {ThemedText} from '@/components/ThemedText';
import {useToast} from '@/components/Toast';
import {useFormatTimestamp} from '@/services/ClockProvider';

import {countRows} from '../data/tables';
import {ImportContents} from './ImportContents';
import {SkippedRecords} from './SkippedRecords';
import {useImport, type ImportPreview} from './useImport';

interface ImportSheetProps {
  preview: ImportPreview;
  onClose(): void;
}

export function ImportSheet({
  preview: {backup, plan, preferenceChanges},
  onClose,
}: ImportSheetProps) {
  const {t} = useTranslation('backup', {keyPrefix: 'import'});
  const formatTimestamp = useFormatTimestamp();
  const showToast = useToast();
  const [shouldUsePreferences, setShouldUsePreferences] = useState(true);
  const {mutate: importData, isPending} = useImport(backup, {
    onSuccess: ({changes}) => {
      const count = countRows(changes);
      playSuccessHaptic();
      showToast({
        message: count > 0 ? t('done', {count}) : t('preferencesDone'),
      });
      onClose();
    },
    onError: () => showToast({message: t('failed'), isError: true}),
  });
  const hasPreferenceChanges = Object.keys(preferenceChanges).length > 0;
  const hasChanges =
    countRows(plan.changes) > 0 ||
    (hasPreferenceChanges && shouldUsePreferences);
  const date = formatTimestamp(
    Date.parse(backup.exportedAt),
    'monthDayYearTime',
  );
  return (
    <Sheet
      title={t('previewTitle')}
      subtitle={t(backup.hasPrivateText ? 'fullFile' : 'partialFile', {date})}
      onClose={onClose}>
      <SkippedRecords plan={plan} />
      <ImportContents tables={backup.tables} changes={plan.changes} />
      {hasPreferenceChanges && (
        <RowGroup>
          <SwitchRow
            title={t('usePreferences')}
            subtitle={t('usePreferencesHint')}
            value={shouldUsePreferences}
            onChange={setShouldUsePreferences}
          />
        </RowGroup>
      )}
      {plan.hasNewOpenFast && (
        <Banner icon="eye-off" tone="sky" message={t('openFast')} />
      )}
      <ThemedText variant="bodySmall" color="textSecondary">
        {t(hasChanges ? 'mergeRule' : 'nothingNew')}
      </ThemedText>
      {hasChanges ? (
        <Button
          label={t('submit')}
          isBusy={isPending}
          onPress={() =>
            importData(shouldUsePreferences ? preferenceChanges : {})
          }
        />
      ) : (
        <Button label={t('dismiss')} variant="secondary" onPress={onClose} />
      )}
    </Sheet>
  );
}
