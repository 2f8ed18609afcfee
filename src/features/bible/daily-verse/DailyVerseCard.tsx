import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '@/components/Button';
import {Card} from '@/components/Card';
import {Row} from '@/components/Layout';
import {openPassage} from '@/components/openPassage';
import {ThemedText} from '@/components/ThemedText';
import {useToast} from '@/components/Toast';
import {Touchable} from '@/components/Touchable';
import {getDailyVerse} from '@/content/dailyVerses';
import {getDayOfYear} from '@/lib/dates/localDate';
import {formatReference} from '@/lib/scripture/passage';
import {useToday} from '@/services/ClockProvider';
import {useServices} from '@/services/ServicesContext';
import {MIN_TOUCH_TARGET, SPACING} from '@/styles/tokens';

import {PassageText} from '../PassageText';
import {formatCitation, formatQuotation} from '../reader/selection/quotation';
import {usePassageText, type Excerpt} from '../translations/usePassageText';

export function DailyVerseCard() {
  const {t} = useTranslation('readingPlans', {keyPrefix: 'dailyVerse'});
  const {sharing} = useServices();
  const showToast = useToast();
  const osis = getDailyVerse(getDayOfYear(useToday()));
  const reference = formatReference(osis);
  const {data: excerpt} = usePassageText(osis);

  function shareVerse({text, abbreviation}: Excerpt) {
    sharing
      .shareText(
        formatQuotation({
          text,
          citation: formatCitation(reference, abbreviation),
        }),
      )
      .catch(() => showToast({message: t('shareFailed'), isError: true}));
  }

  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <ThemedText
          role="heading"
          variant="overline"
          color="primary"
          style={styles.title}>
          {t('title')}
        </ThemedText>
        <View style={styles.shareButton}>
          <IconButton
            label={t('share')}
            icon="share-outline"
            color="textTertiary"
            isDisabled={!excerpt}
            onPress={() => excerpt && shareVerse(excerpt)}
          />
        </View>
      </Row>
      <Touchable
        label={[excerpt?.text, t('open', {reference})].join(' ').trim()}
        onPress={() => openPassage(osis)}
        style={styles.verse}>
        <PassageText reference={osis} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACING.xl, paddingTop: SPACING.sm, gap: 0},
  title: {flex: 1},
  verse: {minHeight: MIN_TOUCH_TARGET},
  shareButton: {marginRight: -SPACING.sm},
});
