import {getLocales} from 'expo-localization';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {RowGroup} from '@/components/Card';
import {ChoiceRow, ListRow} from '@/components/ListRow';
import {SearchField} from '@/components/SearchField';
import {Sheet} from '@/components/Sheet';
import {ThemedText} from '@/components/ThemedText';

import {findCountry, searchCountries} from './countries';

/** Few enough to fit above the keyboard. */
const MAX_RESULT_COUNT = 5;

interface CountryProps {
  value: string | null;
  onChange(value: string | null): void;
}

/** Returns null for a region that is not a country, such as `419` for Latin America. */
export function getDeviceCountry(): string | null {
  return findCountry(getLocales()[0].regionCode)?.code ?? null;
}

export function CountryRow({value, onChange}: CountryProps) {
  const {t} = useTranslation('account');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="earth"
        tone="sky"
        title={t('country.label')}
        subtitle={findCountry(value)?.name ?? t('country.none')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('country.label')}
          subtitle={t('country.subtitle')}
          onClose={() => setIsOpen(false)}>
          <CountrySearch
            value={value}
            onChange={code => {
              setIsOpen(false);
              onChange(code);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

function CountrySearch({value, onChange}: CountryProps) {
  const {t} = useTranslation('account');
  const [text, setText] = useState('');
  const query = text.trim();
  const codes = query
    ? searchCountries(query)
        .slice(0, MAX_RESULT_COUNT)
        .map(({code}) => code)
    : [...new Set([value, getDeviceCountry(), null])];
  return (
    <>
      <SearchField
        label={t('country.search')}
        value={text}
        onChangeText={setText}
      />
      {codes.length > 0 ? (
        <RowGroup>
          {codes.map(code => (
            <ChoiceRow
              key={code}
              role="radio"
              title={findCountry(code)?.name ?? t('country.clear')}
              isChecked={code === value}
              onPress={() => onChange(code)}
            />
          ))}
        </RowGroup>
      ) : (
        <ThemedText color="textSecondary" isCentered>
          {t('country.noMatch', {query})}
        </ThemedText>
      )}
    </>
  );
}
