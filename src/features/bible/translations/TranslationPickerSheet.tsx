import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {ChoiceRow} from '@/components/ListRow';
import {Sheet} from '@/components/Sheet';

import {formatAvailability} from './formatAvailability';
import {useBibleTranslations, useChosenTranslation} from './useTranslations';

export function TranslationPickerSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation('downloads');
  const translations = useBibleTranslations();
  const {translationId, chooseTranslation} = useChosenTranslation();
  return (
    <Sheet
      title={t('picker.title')}
      subtitle={t('picker.subtitle')}
      onClose={onClose}>
      <RowGroup>
        {translations.map(({id, title, isInstalled, catalogItem}) => (
          <ChoiceRow
            key={id}
            role="radio"
            title={title}
            subtitle={formatAvailability(catalogItem)}
            icon={isInstalled ? 'book' : 'cloud-download-outline'}
            tone={isInstalled ? 'primary' : 'sky'}
            isChecked={id === translationId}
            onPress={() => {
              chooseTranslation(id);
              onClose();
            }}
          />
        ))}
      </RowGroup>
      <Button
        label={t('picker.manage')}
        variant="tinted"
        onPress={() => {
          onClose();
          router.push('/downloads');
        }}
      />
    </Sheet>
  );
}
