import {useTranslation} from 'react-i18next';

import {ListRow} from '@/components/ListRow';
import {getPromptForDay, type Prompt} from '@/content/prompts';
import {getDayOfYear} from '@/lib/dates/localDate';
import {useToday} from '@/services/ClockProvider';

import {openNewEntry} from './navigation';

export function useDailyPrompt(): Prompt {
  return getPromptForDay(getDayOfYear(useToday()));
}

/** Today's prompt, for a RowGroup. A tap opens the editor with it. */
export function DailyPromptRow() {
  const {t} = useTranslation('journal');
  const prompt = useDailyPrompt();
  return (
    <ListRow
      icon="create"
      tone="amber"
      eyebrow={t('dailyPrompt')}
      title={prompt.text}
      onPress={() => openNewEntry({promptId: prompt.id})}
    />
  );
}
