import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {Button} from '@/components/Button';
import {Row} from '@/components/Layout';
import {RADIUS, SPACING} from '@/styles/tokens';
import {createThemedStyles} from '@/styles/useTheme';

import {OnboardingFrame} from './OnboardingFrame';
import {OnboardingPage} from './OnboardingPage';

const CARD_NAMES = ['fast', 'pray', 'together'] as const;

export function IntroCards({onFinish}: {onFinish(): void}) {
  const {t} = useTranslation('onboarding');
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [cardIndex, setCardIndex] = useState(0);

  function showNextCard() {
    if (cardIndex === CARD_NAMES.length - 1) {
      onFinish();
      return;
    }
    setCardIndex(cardIndex + 1);
    pagerRef.current?.scrollTo({
      x: (cardIndex + 1) * width,
      animated: !isMotionReduced,
    });
  }

  return (
    <OnboardingFrame
      actions={
        <>
          <Button label={t('next')} onPress={showNextCard} />
          <Button label={t('skip')} variant="ghost" onPress={onFinish} />
        </>
      }>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
        onMomentumScrollEnd={event =>
          setCardIndex(Math.round(event.nativeEvent.contentOffset.x / width))
        }>
        {CARD_NAMES.map((name, index) => (
          <View
            key={name}
            aria-hidden={index !== cardIndex}
            style={[styles.cards, {width}]}>
            <OnboardingPage name={name} />
          </View>
        ))}
      </ScrollView>
      <Row
        accessible
        role="img"
        aria-label={t('pagePosition', {
          page: cardIndex + 1,
          pageCount: CARD_NAMES.length,
        })}
        gap="sm"
        justify="center"
        style={styles.dots}>
        {CARD_NAMES.map((name, index) => (
          <View
            key={name}
            style={[styles.dot, index === cardIndex && styles.currentDot]}
          />
        ))}
      </Row>
    </OnboardingFrame>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  cards: {height: '100%'},
  dots: {paddingVertical: SPACING.lg},
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADIUS.pill,
    opacity: 0.4,
    backgroundColor: colors.onHeader,
  },
  currentDot: {width: 24, opacity: 1, backgroundColor: colors.ringProgress},
}));
