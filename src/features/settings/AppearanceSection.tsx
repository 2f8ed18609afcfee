import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RowGroup} from '@/components/Card';
import {ChipGroup} from '@/components/Chip';
import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import {TranslationPickerSheet} from '@/features/bible/translations/TranslationPickerSheet';
import {useChosenTranslation} from '@/features/bible/translations/useTranslations';
import {useSetting} from '@/services/storage';
import {THEME_SETTING} from '@/styles/useTheme';

import {RowDetail} from './RowDetail';

const THEMES = ['system', 'light', 'dark'] as const;

export function AppearanceSection() {
  const {t} = useTranslation('settings', {keyPrefix: 'appearance'});
  const {translation} = useChosenTranslation();
  const [theme, saveTheme] = useSetting(THEME_SETTING);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Section title={t('section')}>
      <RowGroup>
        <ListRow
          icon="library"
          title={t('translation')}
          subtitle={translation?.title}
          onPress={() => setIsPickerOpen(true)}
        />
        <View>
          <ListRow
            icon="contrast"
            tone="amber"
            title={t('theme')}
            subtitle={t(`themeHints.${theme}`)}
          />
          <RowDetail>
            <ChipGroup
              label={t('theme')}
              options={THEMES.map(value => ({
                value,
                label: t(`themes.${value}`),
              }))}
              value={theme}
              onChange={saveTheme}
            />
          </RowDetail>
        </View>
      </RowGroup>
      {isPickerOpen && (
        <TranslationPickerSheet onClose={() => setIsPickerOpen(false)} />
      )}
    </Section>
  );
}
