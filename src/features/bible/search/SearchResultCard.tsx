import {memo} from 'react';

import {PressableCard} from '@/components/Card';
import {TextSpan, ThemedText} from '@/components/ThemedText';
import {formatReference} from '@/lib/scripture/passage';
import {createThemedStyles} from '@/styles/useTheme';

import type {SearchResult} from '../text/search';

interface SearchResultCardProps {
  result: SearchResult;
  /** Receives the verse's OSIS string. */
  onOpen(reference: string): void;
}

/** Memoized because the list renders on every keystroke. */
export const SearchResultCard = memo(function SearchResultCard({
  result,
  onOpen,
}: SearchResultCardProps) {
  const styles = useStyles();
  const {book, chapter, verse, segments} = result;
  const osis = `${book}.${chapter}.${verse}`;
  const reference = formatReference(osis);
  return (
    <PressableCard
      label={`${reference}, ${segments.map(({text}) => text).join('')}`}
      onPress={() => onOpen(osis)}>
      <ThemedText variant="label" color="primary">
        {reference}
      </ThemedText>
      <ThemedText variant="prose">
        {segments.map(({text, isMatch}, index) => (
          <TextSpan key={index} style={isMatch && styles.match}>
            {text}
          </TextSpan>
        ))}
      </ThemedText>
    </PressableCard>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  match: {color: colors.amber, backgroundColor: colors.amberTint},
}));
