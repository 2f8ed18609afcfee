import type {PropsWithChildren} from 'react';

import {Card} from '@/components/Card';
import {IconTile, type IconName} from '@/components/Icon';
import {Column, Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import type {Tone} from '@/styles/themes';
import {SPACING} from '@/styles/tokens';

interface InsightCardProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** States the figure. `children` draw it. */
  sentence: string;
}

export function InsightCard({
  icon,
  tone,
  title,
  sentence,
  children,
}: InsightCardProps) {
  return (
    <Card style={{gap: SPACING.lg}}>
      <Column gap="sm">
        <Row gap="md">
          <IconTile name={icon} tone={tone} size={32} />
          <ThemedText role="heading" variant="bodyStrong" style={{flex: 1}}>
            {title}
          </ThemedText>
        </Row>
        <ThemedText variant="bodySmall" color="textSecondary">
          {sentence}
        </ThemedText>
      </Column>
      {children}
    </Card>
  );
}
