import {router} from 'expo-router';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {Banner} from '@/components/Banner';
import {Card, RowGroup} from '@/components/Card';
import {CardHeading} from '@/components/CardHeading';
import {DownloadButton} from '@/components/DownloadButton';
import {DownloadStatus, formatFileSize} from '@/components/DownloadStatus';
import type {IconName} from '@/components/Icon';
import {ListRow} from '@/components/ListRow';
import {QueryContent} from '@/components/QueryContent';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {Section} from '@/components/Section';
import {ThemedText} from '@/components/ThemedText';
import {
  useCatalogRefresh,
  useDownloadManager,
  useMediaCatalog,
  type CatalogItem,
} from '@/services/downloads/useDownloads';
import {useIsOnline} from '@/services/useIsOnline';
import type {Tone} from '@/styles/themes';
import {SPACING} from '@/styles/tokens';

import {formatAvailability} from './formatAvailability';
import {BUNDLED_TRANSLATION} from './translation';
import {useChosenTranslation} from './useTranslations';

const KIND_TILES: Record<CatalogItem['kind'], {icon: IconName; tone: Tone}> = {
  translation: {icon: 'book', tone: 'primary'},
  topics: {icon: 'library', tone: 'amber'},
  prayer: {icon: 'headset', tone: 'rose'},
  music: {icon: 'musical-notes', tone: 'rose'},
};

export function DownloadsScreen() {
  const {t} = useTranslation('downloads', {keyPrefix: 'screen'});
  const query = useMediaCatalog();
  const isOnline = useIsOnline();
  useCatalogRefresh();
  return (
    <Screen
      header={
        <ScreenHeader eyebrow={t('eyebrow')} title={t('title')} hasBackButton />
      }>
      {!isOnline && <Banner icon="cloud-offline" message={t('offline')} />}
      <QueryContent query={query}>
        {items => <CatalogSections items={items} />}
      </QueryContent>
    </Screen>
  );
}

function CatalogSections({items}: {items: CatalogItem[]}) {
  const {t} = useTranslation('downloads', {keyPrefix: 'screen'});
  const installedItems = items.filter(item => item.uri !== null);
  const installedBytes = installedItems.reduce(
    (total, item) => total + item.sizeBytes,
    0,
  );
  return (
    <>
      <Section title={t('translations')}>
        <MediaCard {...BUNDLED_TRANSLATION} kind="translation" item={null} />
        <DownloadCards items={items} kinds={['translation']} />
      </Section>
      <Section title={t('study')}>
        <DownloadCards items={items} kinds={['topics']} />
      </Section>
      <Section title={t('audio')}>
        <DownloadCards items={installedItems} kinds={['prayer', 'music']} />
        <RowGroup>
          <ListRow
            icon="headset"
            tone="rose"
            title={t('openWorship')}
            subtitle={t('audioHint')}
            onPress={() => router.navigate('/worship')}
          />
        </RowGroup>
      </Section>
      {installedBytes > 0 && (
        <ThemedText variant="caption" color="textTertiary" isCentered>
          {t('usage', {size: formatFileSize(installedBytes)})}
        </ThemedText>
      )}
    </>
  );
}

interface DownloadCardsProps {
  items: CatalogItem[];
  kinds: CatalogItem['kind'][];
}

function DownloadCards({items, kinds}: DownloadCardsProps) {
  const {translationId, chooseTranslation} = useChosenTranslation();

  function resetChoice(removedItem: CatalogItem) {
    if (removedItem.id === translationId) {
      chooseTranslation(BUNDLED_TRANSLATION.id);
    }
  }

  return items
    .filter(item => kinds.includes(item.kind))
    .map(item => (
      <MediaCard
        key={item.remotePath}
        {...item}
        item={item}
        action={
          <DownloadButton item={item} onRemoved={() => resetChoice(item)} />
        }
      />
    ));
}

interface MediaCardProps extends Pick<
  CatalogItem,
  'title' | 'credit' | 'kind'
> {
  /** Null for the translation that ships in the app. */
  item: CatalogItem | null;
  action?: ReactNode;
}

function MediaCard({title, credit, kind, item, action}: MediaCardProps) {
  const {t} = useTranslation('downloads');
  const isDownloading = useStore(
    useDownloadManager().transferStore,
    transfers => !!item && transfers[item.remotePath]?.status === 'downloading',
  );
  return (
    <Card style={{gap: SPACING.md}}>
      <CardHeading
        {...KIND_TILES[kind]}
        title={title}
        subtitle={
          isDownloading ? t('status.downloading') : formatAvailability(item)
        }
        subtitleColor={item?.uri === null ? 'textTertiary' : 'emerald'}
        trailing={action}
      />
      <ThemedText
        variant="caption"
        color="textTertiary"
        maxFontSizeMultiplier={1.5}>
        {credit}
      </ThemedText>
      {item && <DownloadStatus item={item} />}
    </Card>
  );
}
