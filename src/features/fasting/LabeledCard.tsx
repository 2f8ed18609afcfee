import type {PropsWithChildren} from 'react';

import {Card} from '@/components/Card';
import {ThemedText} from '@/components/ThemedText';
import type {Tone} from '@/styles/themes';

interface LabeledCardProps extends PropsWithChildren {
  label: string;
  tone?: Tone;
}

export function LabeledCard({
  label,
  tone = 'primary',
  children,
}: LabeledCardProps) {
  return (
    <Card>
      <ThemedText role="heading" variant="overline" color={tone}>
        {label}
      </ThemedText>
      {children}
    </Card>
  );
}
