import {router} from 'expo-router';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {RowGroup} from '@/components/Card';
import {FieldError} from '@/components/FieldError';
import {ChoiceRow, ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';

import {MIN_AGE, type SignUpValues} from './formSchemas';

export function AgreementSection({control}: {control: Control<SignUpValues>}) {
  const {t} = useTranslation('account');
  const age = useController({control, name: 'isOldEnough'});
  const guidelines = useController({control, name: 'hasAcceptedGuidelines'});
  return (
    <Section title={t('signUp.agreementSection')}>
      <RowGroup>
        <ListRow
          title={t('signUp.readGuidelines')}
          onPress={() => router.push('/guidelines')}
        />
        <ChoiceRow
          role="checkbox"
          title={t('signUp.guidelines')}
          isChecked={guidelines.field.value}
          onPress={() => guidelines.field.onChange(!guidelines.field.value)}
        />
        <ChoiceRow
          role="checkbox"
          title={t('signUp.minimumAge', {age: MIN_AGE})}
          isChecked={age.field.value}
          onPress={() => age.field.onChange(!age.field.value)}
        />
      </RowGroup>
      <FieldError message={guidelines.fieldState.error?.message} />
      <FieldError message={age.fieldState.error?.message} />
    </Section>
  );
}
