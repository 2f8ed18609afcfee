import {router, type Href} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {IconButton} from '@/components/Button';
import {PressableCard} from '@/components/Card';
import {Icon, IconTile, type IconName} from '@/components/Icon';
import {Column, Row} from '@/components/Layout';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {SearchField} from '@/components/SearchField';
import {ThemedText} from '@/components/ThemedText';
import {useSetting} from '@/services/storage';
import type {Tone} from '@/styles/themes';
import {SPACING} from '@/styles/tokens';

import {useCurrentStreak} from '../habit/useChapterReads';
import {PassageText} from '../PassageText';
import {
  FIRST_READING_POSITION,
  READING_POSITION_SETTING,
  resumeReading,
} from '../reader/readingPosition';
import {
  formatChapter,
  formatVerses,
  serializeVerses,
} from '../text/verseRanges';
import {BookList} from './BookList';
import {JumpResults, openBook, submitJump} from './JumpResults';

function ContinueCard() {
  const {t} = useTranslation('bible');
  const [storedPosition] = useSetting(READING_POSITION_SETTING);
  const position = storedPosition ?? FIRST_READING_POSITION;
  const eyebrow = t(
    storedPosition ? 'home.continueReading' : 'home.startReading',
  );
  const title =
    position.verse > 1
      ? formatVerses(position, [position.verse])
      : formatChapter(position);
  return (
    <PressableCard
      label={`${eyebrow}, ${title}`}
      onPress={() => resumeReading(position)}>
      <Row gap="md">
        <Column gap="xs" isFlexible>
          <ThemedText variant="overline" color="primary">
            {eyebrow}
          </ThemedText>
          <ThemedText variant="heading">{title}</ThemedText>
        </Column>
        <Icon name="arrow-forward-circle" size={40} color="primary" />
      </Row>
      <PassageText
        reference={serializeVerses(position, [position.verse])}
        variant="prose"
        color="textSecondary"
        numberOfLines={2}
        isCitationHidden
      />
    </PressableCard>
  );
}

interface ShortcutProps {
  label: string;
  icon: IconName;
  tone: Tone;
  href: Href;
}

function Shortcut({label, icon, tone, href}: ShortcutProps) {
  return (
    <PressableCard
      label={label}
      onPress={() => router.push(href)}
      style={styles.shortcut}>
      <IconTile name={icon} tone={tone} size={36} />
      <ThemedText variant="footnote" isCentered>
        {label}
      </ThemedText>
    </PressableCard>
  );
}

function Shortcuts() {
  const {t} = useTranslation('bible');
  const {data: dayCount} = useCurrentStreak();
  return (
    <Row gap="sm" align="stretch" isWrapping>
      <Shortcut
        label={
          dayCount === undefined
            ? t('home.streakTitle')
            : t('home.streak', {dayCount})
        }
        icon="flame"
        tone="amber"
        href="/streak"
      />
      <Shortcut
        label={t('home.readingPlans')}
        icon="calendar"
        tone="emerald"
        href="/reading-plans"
      />
      <Shortcut
        label={t('marks.title')}
        icon="bookmark"
        tone="rose"
        href="/bible/bookmarks"
      />
    </Row>
  );
}

export function BibleScreen() {
  const {t} = useTranslation('bible');
  const [jumpText, setJumpText] = useState('');
  return (
    <Screen
      header={
        <ScreenHeader
          icon="book"
          eyebrow={t('home.eyebrow')}
          title={t('home.title')}
          actions={
            <>
              <IconButton
                label={t('home.downloads')}
                icon="cloud-download-outline"
                variant="header"
                onPress={() => router.push('/downloads')}
              />
              <IconButton
                label={t('home.search')}
                icon="search"
                variant="header"
                onPress={() => router.push('/bible-search')}
              />
            </>
          }
        />
      }>
      <SearchField
        label={t('jump.label')}
        placeholder={t('jump.placeholder')}
        value={jumpText}
        enterKeyHint="go"
        onChangeText={setJumpText}
        onSubmitEditing={() => submitJump(jumpText)}
      />
      {jumpText.trim() ? (
        <JumpResults text={jumpText} />
      ) : (
        <>
          <ContinueCard />
          <Shortcuts />
          <Column style={styles.books}>
            <BookList initialTestament="old" onPress={openBook} />
          </Column>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  books: {paddingTop: SPACING.md},
});
