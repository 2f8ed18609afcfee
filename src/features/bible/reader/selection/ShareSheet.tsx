import {useMutation} from '@tanstack/react-query';
import {LinearGradient} from 'expo-linear-gradient';
import {useRef, useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Column, Row} from '@/components/Layout';
import {MountainBackdrop} from '@/components/MountainBackdrop';
import {Sheet} from '@/components/Sheet';
import {ThemedText} from '@/components/ThemedText';
import {useServices} from '@/services/ServicesContext';
import {COVER_GRADIENTS, type Tone} from '@/styles/themes';
import {RADIUS, SPACING} from '@/styles/tokens';

import {formatQuotation, type Quotation} from './quotation';
import {Swatch} from './Swatch';

const MAX_CARD_TEXT_LENGTH = 900;
const CARD_TONES = ['primary', 'sky', 'emerald', 'amber', 'rose'] as const;

/** The area of the text is proportional to its length times the square of the font size. */
function getCardFontSize(textLength: number): number {
  return Math.round(Math.max(14, Math.min(26, 250 / Math.sqrt(textLength))));
}

interface VerseCardProps {
  ref: Ref<View>;
  quotation: Quotation;
  tone: Tone;
}

/** The captured view has square corners, and its text ignores the system's font scale. */
function VerseCard({ref, quotation: {text, citation}, tone}: VerseCardProps) {
  const {t} = useTranslation('bible');
  const fontSize = getCardFontSize(text.length);
  const textProps = {
    color: 'onHeader',
    isCentered: true,
    allowFontScaling: false,
  } as const;
  return (
    <View style={styles.cardFrame}>
      <View ref={ref} collapsable={false}>
        <LinearGradient colors={COVER_GRADIENTS[tone]} style={styles.card}>
          <MountainBackdrop height={96} />
          <ThemedText
            {...textProps}
            variant="scripture"
            style={{fontSize, lineHeight: fontSize * 1.5}}>
            {text}
          </ThemedText>
          <ThemedText {...textProps} variant="label">
            {citation}
          </ThemedText>
          <ThemedText {...textProps} variant="overline" style={styles.brand}>
            {t('share.brand')}
          </ThemedText>
        </LinearGradient>
      </View>
    </View>
  );
}

interface ShareSheetProps {
  quotation: Quotation;
  onClose(): void;
}

export function ShareSheet({quotation, onClose}: ShareSheetProps) {
  const {t} = useTranslation('bible');
  const {sharing} = useServices();
  const cardRef = useRef<View>(null);
  const [tone, setTone] = useState<Tone>('primary');
  const fitsCard = quotation.text.length <= MAX_CARD_TEXT_LENGTH;
  const share = useMutation({
    mutationFn: (format: 'image' | 'text') =>
      format === 'image'
        ? sharing.shareImage(cardRef)
        : sharing.shareText(formatQuotation(quotation)),
    meta: {isErrorHandled: () => true},
    onSuccess: onClose,
  });

  return (
    <Sheet title={t('share.title')} onClose={onClose}>
      {fitsCard ? (
        <>
          <VerseCard ref={cardRef} quotation={quotation} tone={tone} />
          <Row
            role="radiogroup"
            aria-label={t('share.background')}
            gap="lg"
            justify="center">
            {CARD_TONES.map(cardTone => (
              <Swatch
                key={cardTone}
                role="radio"
                label={t(`share.backgrounds.${cardTone}`)}
                aria-checked={cardTone === tone}
                fill={COVER_GRADIENTS[cardTone][0]}
                icon={cardTone === tone ? 'checkmark' : undefined}
                iconColor="onHeader"
                onPress={() => setTone(cardTone)}
              />
            ))}
          </Row>
        </>
      ) : (
        <Banner icon="image" tone="sky" message={t('share.tooLong')} />
      )}
      {share.isError && (
        <Banner icon="alert-circle" tone="rose" message={t('share.failed')} />
      )}
      <Column gap="sm">
        {fitsCard && (
          <Button
            label={t('share.asImage')}
            icon="image-outline"
            isDisabled={share.isPending}
            onPress={() => share.mutate('image')}
          />
        )}
        <Button
          label={t('share.asText')}
          icon="chatbubble-outline"
          variant={fitsCard ? 'secondary' : 'primary'}
          isDisabled={share.isPending}
          onPress={() => share.mutate('text')}
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cardFrame: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  card: {
    minHeight: 350,
    justifyContent: 'center',
    gap: SPACING.md,
    padding: 28,
    paddingBottom: 92,
  },
  brand: {position: 'absolute', left: 0, right: 0, bottom: 10},
});
