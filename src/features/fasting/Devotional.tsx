import {Column} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import type {PlanDay} from '@/content/plans/types';

export function Devotional({planDay}: {planDay: PlanDay}) {
  return (
    <Column gap="md">
      <ThemedText variant="prose">{planDay.devotional}</ThemedText>
      <ThemedText variant="quote" color="primary">
        {planDay.prayer}
      </ThemedText>
    </Column>
  );
}
