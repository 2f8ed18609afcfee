import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {Column, Row} from '@/components/Layout';
import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';

import {RecentSearchList} from './RecentSearchList';

const TIPS = [
  {name: 'words', icon: 'text'},
  {name: 'phrase', icon: 'chatbox-ellipses'},
  {name: 'reference', icon: 'book'},
] as const;

interface SearchSuggestionsProps {
  /** The language of the translation, which the examples must be written in. */
  language: string | undefined;
  onChoose(text: string): void;
}

export function SearchSuggestions({
  language,
  onChoose,
}: SearchSuggestionsProps) {
  const {t} = useTranslation('bibleSearch');
  const examples = t(`examples.${language === 'es' ? 'es' : 'en'}`, {
    returnObjects: true,
  });
  return (
    <Column gap="md">
      <RecentSearchList onChoose={onChoose} />
      <Section title={t('suggestionsTitle')}>
        <Row gap="sm" isWrapping>
          {examples.topics.map(topic => (
            <Button
              key={topic}
              label={topic}
              variant="tinted"
              isCompact
              onPress={() => onChoose(topic)}
            />
          ))}
        </Row>
      </Section>
      <Section title={t('tips.title')}>
        <RowGroup>
          {TIPS.map(({name, icon}) => (
            <ListRow
              key={name}
              icon={icon}
              title={examples[name]}
              subtitle={t(`tips.${name}`)}
              onPress={() => onChoose(examples[name])}
            />
          ))}
        </RowGroup>
      </Section>
    </Column>
  );
}
