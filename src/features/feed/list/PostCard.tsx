import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/Button';
import {Card} from '@/components/Card';
import {Badge} from '@/components/Chip';
import {playSelectionHaptic} from '@/components/haptics';
import {Icon} from '@/components/Icon';
import {Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {Touchable} from '@/components/Touchable';
import {PostHeader} from '@/features/account/PostHeader';
import {useClockValue} from '@/services/ClockProvider';
import {RADIUS, SPACING} from '@/styles/tokens';
import {createThemedStyles} from '@/styles/useTheme';
import {getPostDay, type FeedPost} from '@contracts/feed';

interface PostCardProps {
  post: FeedPost;
  isOwn: boolean;
  hasPrayed: boolean;
  prayCount: number;
  onPray(post: FeedPost): void;
  onOpenMenu(post: FeedPost): void;
}

// The list renders again on every touch.
export const PostCard = memo(function PostCard({
  post,
  isOwn,
  hasPrayed,
  prayCount,
  onPray,
  onOpenMenu,
}: PostCardProps) {
  const {t} = useTranslation('feed');
  const styles = useStyles();
  const day = useClockValue(({now}) => getPostDay(post, now));
  const {displayName, country, planId, message} = post;
  return (
    <Card style={isOwn && styles.ownCard}>
      <PostHeader
        displayName={displayName}
        country={country}
        planId={planId}
        day={day}
        trailing={
          <View style={!isOwn && styles.menu}>
            {isOwn ? (
              <Badge label={t('post.own')} />
            ) : (
              <IconButton
                label={t('post.menu', {displayName})}
                icon="ellipsis-horizontal"
                color="textTertiary"
                onPress={() => onOpenMenu(post)}
              />
            )}
          </View>
        }
      />
      {!!message && <ThemedText>{message}</ThemedText>}
      {!isOwn && (
        <Row gap="md" isWrapping style={styles.actions}>
          <PrayButton
            displayName={displayName}
            hasPrayed={hasPrayed}
            onPress={() => onPray(post)}
          />
          {prayCount > 0 && (
            <ThemedText variant="caption" color="textTertiary">
              {t('post.prayCount', {prayCount})}
            </ThemedText>
          )}
        </Row>
      )}
      {isOwn && prayCount > 0 && (
        <Row gap="sm">
          <Icon name="heart" size={16} color="primary" />
          <ThemedText variant="label" color="primary" style={styles.ownCount}>
            {t('post.prayCountForYou', {prayCount})}
          </ThemedText>
        </Row>
      )}
    </Card>
  );
});

/** A pray cannot be undone, so the prayed state is disabled, but it keeps its full color. */
function PrayButton({
  displayName,
  hasPrayed,
  onPress,
}: {
  displayName: string;
  hasPrayed: boolean;
  onPress(): void;
}) {
  const {t} = useTranslation('feed');
  const styles = useStyles();
  const color = hasPrayed ? 'onPrimary' : 'textSecondary';
  return (
    <Touchable
      label={t(hasPrayed ? 'post.prayedFor' : 'post.prayFor', {displayName})}
      aria-disabled={hasPrayed}
      hitSlop={SPACING.xs}
      onPress={() => {
        if (hasPrayed) return;
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.prayButton, hasPrayed && styles.prayedButton]}>
      <Icon
        name={hasPrayed ? 'heart' : 'heart-outline'}
        size={16}
        color={color}
      />
      <ThemedText variant="label" color={color}>
        {t(hasPrayed ? 'post.prayed' : 'post.pray')}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  ownCard: {borderColor: colors.primary},
  ownCount: {flex: 1},
  menu: {marginHorizontal: -SPACING.sm},
  actions: {paddingTop: 2},
  prayButton: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  prayedButton: {backgroundColor: colors.primary, borderColor: colors.primary},
}));
