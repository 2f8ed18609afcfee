import type {PropsWithChildren} from 'react';

import {Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {findPrompt} from '@/content/prompts';
import {SPACING} from '@/styles/tokens';
import {createThemedStyles} from '@/styles/useTheme';

/** Draws nothing without a known `promptId`. `children` go beside the text. */
export function PromptQuote({
  promptId,
  children,
}: PropsWithChildren<{promptId: string | null}>) {
  const styles = useStyles();
  const prompt = promptId === null ? undefined : findPrompt(promptId);
  if (!prompt) {
    return null;
  }
  return (
    <Row gap="xs" style={styles.quote}>
      <ThemedText variant="quote" color="textSecondary" style={styles.text}>
        {prompt.text}
      </ThemedText>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  quote: {
    paddingLeft: SPACING.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.ringProgress,
  },
  text: {flex: 1, fontSize: 16, lineHeight: 25},
}));
