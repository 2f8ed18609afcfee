import {router} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/Button';
import {Column, Row} from '@/components/Layout';
import {MenuSheet} from '@/components/MenuSheet';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';
import {getPlan} from '@/content/plans/catalog';
import {useFormatTimestamp} from '@/services/ClockProvider';
import {useTheme} from '@/styles/useTheme';

import {useFastStage} from '../data/useFasts';
import type {Fast} from '../types';
import {FastRing} from './FastRing';

export function TimerHeader({fast}: {fast: Fast}) {
  const {t} = useTranslation('fasting');
  const {colors} = useTheme();
  const {phase} = useFastStage(fast);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const {title} = getPlan(fast.planId);
  return (
    <ScreenHeader
      title={title}
      titleStyle="centered"
      hasBackButton
      mountainHeight={140}
      actions={
        <IconButton
          label={t('timer.more')}
          icon="ellipsis-horizontal"
          variant="header"
          onPress={() => setIsMenuOpen(true)}
        />
      }>
      <Column align="center">
        <FastRing fast={fast} variant="large" />
      </Column>
      <Row gap="xs" align="stretch">
        <TimeLabel
          label={t(phase === 'scheduled' ? 'timer.starts' : 'timer.started')}
          timestamp={fast.startAt}
        />
        <View style={{width: 1, backgroundColor: colors.headerControl}} />
        <TimeLabel label={t('timer.ends')} timestamp={fast.plannedEndAt} />
      </Row>
      {isMenuOpen && (
        <MenuSheet
          title={title}
          onClose={() => setIsMenuOpen(false)}
          items={[
            {
              label: t('timer.openPlan'),
              icon: 'compass',
              onPress: () => router.push(`/plan/${fast.planId}`),
            },
            {
              label: t('timer.correctTimes'),
              description: t('timer.correctTimesDescription'),
              icon: 'time',
              tone: 'amber',
              onPress: () => router.push(`/history/${fast.id}?action=correct`),
            },
          ]}
        />
      )}
    </ScreenHeader>
  );
}

function TimeLabel({label, timestamp}: {label: string; timestamp: number}) {
  const formatTimestamp = useFormatTimestamp();
  return (
    <Column accessible isFlexible>
      <ThemedText
        variant="footnote"
        color="onHeader"
        isCentered
        maxFontSizeMultiplier={1.2}>
        {label}
      </ThemedText>
      <ThemedText
        variant="label"
        color="onHeader"
        isCentered
        maxFontSizeMultiplier={1.2}>
        {formatTimestamp(timestamp, 'monthDayTime')}
      </ThemedText>
    </Column>
  );
}
