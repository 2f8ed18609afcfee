import {Icon, type IconName} from '@/components/Icon';
import {Column, Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import type {Tone} from '@/styles/themes';

interface BulletListProps {
  items: readonly string[];
  icon?: IconName;
  tone?: Tone;
}

export function BulletList({
  items,
  icon = 'checkmark-circle',
  tone = 'emerald',
}: BulletListProps) {
  return (
    <Column gap="md">
      {items.map(item => (
        <Row key={item} gap="sm" align="flex-start">
          <Icon name={icon} size={18} color={tone} />
          <ThemedText variant="bodySmall" style={{flex: 1}}>
            {item}
          </ThemedText>
        </Row>
      ))}
    </Column>
  );
}
