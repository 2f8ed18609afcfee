import type {Tone} from '@/styles/themes';

import type {Action} from './Banner';
import {RowGroup} from './Card';
import type {IconName} from './Icon';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';

export interface MenuItem extends Action {
  icon: IconName;
  tone?: Tone;
  description?: string;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  items: readonly MenuItem[];
  onClose(): void;
}

/** A list of actions. A tap calls `onClose`, then the item's `onPress`. */
export function MenuSheet({items, ...sheetProps}: MenuSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {items.map(item => (
          <ListRow
            key={item.label}
            title={item.label}
            subtitle={item.description}
            icon={item.icon}
            tone={item.tone}
            onPress={() => {
              sheetProps.onClose();
              item.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
