import {router} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {RowGroup} from '@/components/Card';
import {ChipGroup} from '@/components/Chip';
import {EmptyContent} from '@/components/EmptyContent';
import {ListRow} from '@/components/ListRow';
import {QueryContent} from '@/components/QueryContent';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {Section} from '@/components/Section';
import {ThemedText} from '@/components/ThemedText';
import {
  useCatalogRefresh,
  useMediaCatalog,
  type CatalogItem,
} from '@/services/downloads/useDownloads';
import {useIsOnline} from '@/services/useIsOnline';

import {usePlayerState} from '../playback/PlayerProvider';
import {MiniPlayerCard} from '../player/MiniPlayer';
import {isTrack} from '../tracks';
import {TrackRow} from './TrackRow';

const KINDS = ['prayer', 'music'] as const;
const FILTERS = ['all', ...KINDS, 'downloaded'] as const;

type Filter = (typeof FILTERS)[number];

function matchesFilter(item: CatalogItem, filter: Filter): boolean {
  return filter === 'downloaded'
    ? item.uri !== null
    : filter === 'all' || filter === item.kind;
}

export function WorshipScreen() {
  const {t} = useTranslation('worship');
  const catalogQuery = useMediaCatalog();
  const isOnline = useIsOnline();
  const currentTrack = usePlayerState(state => state.track);
  const [filter, setFilter] = useState<Filter>('all');
  useCatalogRefresh();

  function renderTracks(catalog: CatalogItem[]) {
    const tracks = catalog
      .filter(item => matchesFilter(item, filter))
      .filter(item => isTrack(item));
    if (tracks.length === 0) {
      return (
        <EmptyContent
          icon="cloud-download"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={{label: t('list.showAll'), onPress: () => setFilter('all')}}
        />
      );
    }
    return KINDS.filter(kind => tracks.some(track => track.kind === kind)).map(
      kind => (
        <Section key={kind} title={t(`list.section.${kind}`)}>
          {kind === 'music' && isOnline && (
            <ThemedText variant="caption" color="textTertiary">
              {t('list.hymnNote')}
            </ThemedText>
          )}
          <RowGroup>
            {tracks
              .filter(track => track.kind === kind)
              .map(track => (
                <TrackRow key={track.id} track={track} isOnline={isOnline} />
              ))}
          </RowGroup>
        </Section>
      ),
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          eyebrow={t('list.eyebrow')}
          title={t('list.title')}
          hasBackButton
        />
      }
      footer={currentTrack && <MiniPlayerCard track={currentTrack} />}>
      <RowGroup>
        <ListRow
          icon="hourglass"
          tone="amber"
          title={t('quiet.title')}
          subtitle={t('quiet.summary')}
          onPress={() => router.push('/worship/quiet-prayer')}
        />
      </RowGroup>
      {!isOnline && <Banner icon="cloud-offline" message={t('list.offline')} />}
      <ChipGroup
        label={t('list.filterLabel')}
        options={FILTERS.map(value => ({
          value,
          label: t(`list.filter.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
        isScrollable
      />
      <QueryContent query={catalogQuery}>{renderTracks}</QueryContent>
    </Screen>
  );
}
