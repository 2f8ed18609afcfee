import type {PropsWithChildren} from 'react';

import {SPACING} from '@/styles/tokens';

import {Column} from './Layout';
import {ThemedText} from './ThemedText';

export function SectionLabel({children}: {children: string}) {
  return (
    <ThemedText
      role="heading"
      variant="overline"
      color="textTertiary"
      style={{marginTop: SPACING.sm}}>
      {children}
    </ThemedText>
  );
}

export function Section({title, children}: PropsWithChildren<{title: string}>) {
  return (
    <Column gap="md">
      <SectionLabel>{title}</SectionLabel>
      {children}
    </Column>
  );
}
