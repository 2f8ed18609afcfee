import {useTranslation} from 'react-i18next';

import {RowGroup} from '@/components/Card';
import {ListRow} from '@/components/ListRow';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {Section} from '@/components/Section';

const CATEGORIES = [
  'scripture',
  'writing',
  'audio',
  'fonts',
  'software',
] as const;

export function CreditsScreen() {
  const {t} = useTranslation('settings');
  return (
    <Screen
      header={
        <ScreenHeader
          hasBackButton
          eyebrow={t('credits.eyebrow')}
          title={t('about.credits')}
        />
      }>
      {CATEGORIES.map(category => (
        <Section key={category} title={t(`credits.${category}.title`)}>
          <RowGroup>
            {t(`credits.${category}.items`, {returnObjects: true}).map(
              ({name, credit}) => (
                <ListRow key={name} title={name} subtitle={credit} />
              ),
            )}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
