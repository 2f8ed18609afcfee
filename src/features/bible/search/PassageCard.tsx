import {useTranslation} from 'react-i18next';

import {PressableCard} from '@/components/Card';
import {CardHeading} from '@/components/CardHeading';
import {Icon} from '@/components/Icon';
import {formatReference} from '@/lib/scripture/passage';

import {PassageText} from '../PassageText';

interface PassageCardProps {
  /** An OSIS string. */
  reference: string;
  onOpen(reference: string): void;
}

export function PassageCard({reference, onOpen}: PassageCardProps) {
  const {t} = useTranslation('bibleSearch');
  const label = t('openPassage', {reference: formatReference(reference)});
  return (
    <PressableCard label={label} onPress={() => onOpen(reference)}>
      <CardHeading
        icon="book"
        title={label}
        trailing={
          <Icon name="chevron-forward" size={18} color="textTertiary" />
        }
      />
      <PassageText reference={reference} variant="prose" numberOfLines={4} />
    </PressableCard>
  );
}
