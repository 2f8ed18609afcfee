import {useQueryClient} from '@tanstack/react-query';
import {router} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {Column, Row} from '@/components/Layout';
import {ProgressRing} from '@/components/ProgressRing';
import {Touchable} from '@/components/Touchable';
import {getPlan} from '@/content/plans/catalog';
import {useClockValue, useFormatTimestamp} from '@/services/ClockProvider';
import {DAY_MS} from '@contracts/time';

import {useFastStage, useLatestFast} from '../data/useFasts';
import {getCompletionHref} from '../hrefs';
import {getDaysDone} from '../progress';
import {FastRing} from '../timer/FastRing';
import {FastSheets, type FastSheetName} from '../timer/FastSheets';
import type {Fast} from '../types';
import {HeroSkeleton} from './HeroSkeleton';
import {HeroMessage, HeroTitles} from './HeroText';

const JUST_COMPLETED_MS = 2 * DAY_MS;

/** The children of Home's header. */
export function FastHero() {
  const {t} = useTranslation(['fasting', 'common']);
  const queryClient = useQueryClient();
  const {data: fast, isError} = useLatestFast();
  if (fast) return <LatestFastHero fast={fast} />;
  if (fast === null) return <InvitationHero />;
  if (isError) {
    return (
      <HeroMessage
        title={t('hero.loadFailed')}
        message={t('common:loadFailed.message')}>
        <Button
          label={t('common:tryAgain')}
          variant="onHeader"
          // Home's other cards have no retry button of their own.
          onPress={() =>
            queryClient.refetchQueries({
              type: 'active',
              predicate: query => query.state.status === 'error',
            })
          }
        />
      </HeroMessage>
    );
  }
  return <HeroSkeleton />;
}

function LatestFastHero({fast}: {fast: Fast}) {
  const {phase, isOpen} = useFastStage(fast);
  const isRecent = useClockValue(
    ({now}) => now - fast.plannedEndAt < JUST_COMPLETED_MS,
  );
  const [sheet, setSheet] = useState<FastSheetName | null>(null);
  const isJustCompleted = phase === 'completed' && isRecent;
  return (
    <>
      {isOpen && (
        <OpenFastHero fast={fast} onCheckIn={() => setSheet('checkIn')} />
      )}
      {isJustCompleted && <CompletedHero fast={fast} />}
      {!isOpen && !isJustCompleted && <InvitationHero />}
      <FastSheets
        fast={fast}
        sheet={sheet}
        onSheetChange={setSheet}
        onEnded={({id}) => router.push(getCompletionHref(id))}
      />
    </>
  );
}

function OpenFastHero({fast, onCheckIn}: {fast: Fast; onCheckIn(): void}) {
  const {t} = useTranslation('fasting');
  const formatTimestamp = useFormatTimestamp();
  const {phase, currentDay, resumeAt} = useFastStage(fast);
  const dayText = t('dayOfTotal', {day: currentDay, total: fast.durationDays});

  function getTexts() {
    if (phase === 'scheduled') {
      const time = formatTimestamp(fast.startAt, 'monthDayTime');
      return {title: t('hero.scheduled'), detail: t('hero.starts', {time})};
    }
    if (resumeAt !== null) {
      const time = formatTimestamp(resumeAt, 'weekdayTime');
      return {
        title: t(fast.seasonStartAt === null ? 'hero.paused' : 'hero.resting'),
        detail: t('hero.resumes', {day: dayText, time}),
      };
    }
    const time = formatTimestamp(fast.plannedEndAt, 'monthDayTime');
    return {title: dayText, detail: t('hero.ends', {time})};
  }

  const openTimer = () => router.push('/fast');
  const planTitle = getPlan(fast.planId).title;
  const {title, detail} = getTexts();
  return (
    <Row gap="xl" justify="center" isWrapping>
      <FastRing
        fast={fast}
        variant="compact"
        action={{label: t('hero.openTimer'), onPress: openTimer}}
      />
      <Column gap="md" style={styles.summary}>
        <Touchable
          label={[planTitle, title, detail].join(', ')}
          onPress={openTimer}>
          <HeroTitles
            eyebrow={planTitle}
            title={title}
            detail={detail}
            hasChevron
          />
        </Touchable>
        {phase === 'active' ? (
          <Button
            label={t('checkIn.open')}
            variant="onHeader"
            onPress={onCheckIn}
          />
        ) : (
          <Button
            label={t('timer.open')}
            variant="onHeader"
            onPress={openTimer}
          />
        )}
      </Column>
    </Row>
  );
}

function CompletedHero({fast}: {fast: Fast}) {
  const {t} = useTranslation('fasting');
  const dayCountText = t('dayCount', {
    count: getDaysDone(fast, fast.plannedEndAt),
  });
  return (
    <>
      <Row gap="xl" justify="center" isWrapping>
        <ProgressRing
          size={96}
          fraction={1}
          dayCount={fast.durationDays}
          label={dayCountText}>
          <Icon name="checkmark" size={40} color="onHeader" />
        </ProgressRing>
        <Column style={styles.summary}>
          <HeroTitles
            eyebrow={getPlan(fast.planId).title}
            title={t('hero.completed')}
            detail={t('hero.completedDetail', {days: dayCountText})}
          />
        </Column>
      </Row>
      <Row gap="sm" isWrapping>
        <Button
          label={t('hero.lookBack')}
          variant="onHeader"
          style={styles.halfButton}
          onPress={() => router.push(getCompletionHref(fast.id))}
        />
        <Button
          label={t('hero.start')}
          variant="onHeaderSecondary"
          style={styles.halfButton}
          onPress={() => router.navigate('/plans')}
        />
      </Row>
    </>
  );
}

function InvitationHero() {
  const {t} = useTranslation('fasting');
  return (
    <HeroMessage
      title={t('hero.invitationTitle')}
      message={t('hero.invitationMessage')}>
      <Button
        label={t('hero.start')}
        variant="onHeader"
        icon="sunny"
        onPress={() => router.navigate('/plans')}
      />
    </HeroMessage>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone, the summary wraps below the ring.
  summary: {flexGrow: 1, flexBasis: 140},
  halfButton: {flexGrow: 1, minWidth: '45%'},
});
