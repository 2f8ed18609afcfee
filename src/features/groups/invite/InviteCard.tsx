import {setStringAsync} from 'expo-clipboard';
import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button, IconButton} from '@/components/Button';
import {Card} from '@/components/Card';
import {Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {useToast} from '@/components/Toast';
import {SPACING} from '@/styles/tokens';
import type {Group} from '@contracts/groups';

import {getGroupHref} from '../navigation';
import {CodeTiles} from './CodeTiles';
import {useShareInvite} from './useShareInvite';

export function InviteCard({group}: {group: Group}) {
  const {t} = useTranslation('groups');
  const showToast = useToast();
  const shareInvite = useShareInvite(group);

  async function copyCode() {
    await setStringAsync(group.code);
    showToast({message: t('invite.copied')});
  }

  return (
    <Card style={styles.card}>
      <Row gap="sm" style={styles.titleRow}>
        <ThemedText
          role="heading"
          variant="overline"
          color="primary"
          style={styles.title}>
          {t('invite.heading')}
        </ThemedText>
        <IconButton
          label={t('invite.copy')}
          icon="copy-outline"
          onPress={copyCode}
        />
      </Row>
      <CodeTiles code={group.code} />
      <Row gap="sm" isWrapping>
        <Button
          label={t('invite.showQr')}
          icon="qr-code"
          isCompact
          style={styles.button}
          onPress={() => router.push(getGroupHref(group.id, 'invite'))}
        />
        <Button
          label={t('invite.share')}
          icon="share-outline"
          variant="secondary"
          isCompact
          style={styles.button}
          onPress={shareInvite}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.lg},
  titleRow: {marginVertical: -SPACING.sm, marginRight: -SPACING.sm},
  title: {flex: 1},
  button: {flexGrow: 1, maxWidth: '100%'},
});
