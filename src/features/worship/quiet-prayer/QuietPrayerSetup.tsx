import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {Button} from '@/components/Button';
import {Card, RowGroup} from '@/components/Card';
import {HeaderTabs} from '@/components/HeaderTabs';
import {ListRow, SwitchRow} from '@/components/ListRow';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';
import {PassageText} from '@/features/bible/PassageText';
import {defineSetting} from '@/lib/settings/setting';
import {useMediaCatalog} from '@/services/downloads/useDownloads';
import {useSetting} from '@/services/storage';
import {useIsOnline} from '@/services/useIsOnline';
import {MINUTE_MS} from '@contracts/time';

import {usePlayerState} from '../playback/PlayerProvider';
import type {Track} from '../tracks';
import {CountdownRing} from './CountdownRing';

const DURATION_MINUTES = [3, 5, 10, 20] as const;
const MINUTES_SETTING = defineSetting(
  'device',
  'quietPrayerMinutes',
  z.literal(DURATION_MINUTES),
  5,
);
const MUSIC_SETTING = defineSetting(
  'device',
  'quietPrayerMusic',
  z.boolean(),
  false,
);

/** Returns the hymn to begin with: the player's, else a downloaded one, else one to download. */
function useOpeningHymn(): Track | null {
  const isOnline = useIsOnline();
  const currentTrackId = usePlayerState(state => state.track?.id);
  const hymns =
    useMediaCatalog().data?.filter(item => item.kind === 'music') ?? [];
  const installedHymns = hymns.filter(({uri}) => uri);
  const candidates =
    installedHymns.length === 0 && isOnline ? hymns : installedHymns;
  return (
    candidates.find(({id}) => id === currentTrackId) ?? candidates[0] ?? null
  );
}

interface QuietPrayerSetupProps {
  reference: string;
  onStart(minutes: number, hymn: Track | null): void;
}

export function QuietPrayerSetup({reference, onStart}: QuietPrayerSetupProps) {
  const {t} = useTranslation('worship');
  const [minutes, setMinutes] = useSetting(MINUTES_SETTING);
  const [hasMusic, setHasMusic] = useSetting(MUSIC_SETTING);
  const hymn = useOpeningHymn();
  const musicRowProps = {
    icon: 'musical-notes',
    tone: 'rose',
    title: t('quiet.music'),
  } as const;
  return (
    <Screen
      isHeaderScrolling
      header={
        <ScreenHeader
          title={t('quiet.title')}
          titleStyle="centered"
          hasBackButton
          mountainHeight={130}>
          <CountdownRing
            durationMs={minutes * MINUTE_MS}
            remainingMs={minutes * MINUTE_MS}
            caption={t('quiet.ready')}
            size={200}
          />
          <HeaderTabs
            label={t('quiet.durationLabel')}
            options={DURATION_MINUTES.map(count => ({
              value: count,
              label: t('minutesShort', {count}),
            }))}
            value={minutes}
            onChange={setMinutes}
          />
        </ScreenHeader>
      }
      footer={
        <Button
          label={t('quiet.begin')}
          onPress={() => onStart(minutes, hasMusic ? hymn : null)}
        />
      }>
      <Card>
        <ThemedText role="heading" variant="overline" color="primary">
          {t('quiet.verseLabel')}
        </ThemedText>
        <PassageText reference={reference} />
      </Card>
      <RowGroup>
        {hymn ? (
          <SwitchRow
            {...musicRowProps}
            subtitle={t('quiet.musicSubtitle')}
            value={hasMusic}
            onChange={setHasMusic}
          />
        ) : (
          <ListRow {...musicRowProps} subtitle={t('quiet.musicUnavailable')} />
        )}
      </RowGroup>
    </Screen>
  );
}
