import {useKeepAwake} from 'expo-keep-awake';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {IconButton} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {Column, Row} from '@/components/Layout';
import {QrCode} from '@/components/QrCode';
import {HeaderGradient, navigateBack} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';
import {THEMES} from '@/styles/themes';
import {RADIUS, SCREEN_PADDING, SPACING} from '@/styles/tokens';
import {TEXT_VARIANTS, type TextVariant} from '@/styles/typography';
import {MAX_MEMBER_COUNT} from '@contracts/groups';

import {GroupLoader, type LoadedGroupProps} from '../GroupLoader';
import {CodeTiles} from './CodeTiles';
import {createInviteLink, useShareInvite} from './useShareInvite';

/** Scanners expect dark modules on a light ground, so these ignore the color scheme. */
const {text: QR_COLOR, surface: QR_BACKGROUND} = THEMES.light.colors;
/** Leaves the 4 modules of margin that the QR standard asks for around a code of 25. */
const QUIET_ZONE_FRACTION = 4 / 33;
/** The panel size at which text has its usual size. */
const BASE_PANEL_SIZE = 340;

export function QrCodeScreen() {
  return <GroupLoader Content={QrCodeContent} />;
}

function QrCodeContent({group, isOffline}: LoadedGroupProps) {
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  const {t} = useTranslation(['groups', 'common']);
  const shareInvite = useShareInvite(group);
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;
  const panelSize = isLandscape
    ? Math.min(width * 0.44, height * 0.68)
    : Math.min(width - 2 * SCREEN_PADDING, height * 0.42);
  const scale = Math.max(1, panelSize / BASE_PANEL_SIZE);
  const memberCount = group.memberIds.length;

  function getTextProps(variant: TextVariant) {
    const {fontSize, lineHeight} = TEXT_VARIANTS[variant];
    return {
      variant,
      color: 'onHeader',
      isCentered: true,
      maxFontSizeMultiplier: 1.3,
      style: {fontSize: fontSize * scale, lineHeight: lineHeight * scale},
    } as const;
  }

  const title = (
    <Column>
      <ThemedText {...getTextProps('label')} color="onHeaderSecondary">
        {t('invite.eyebrow')}
      </ThemedText>
      <ThemedText {...getTextProps('title')} role="heading">
        {group.name}
      </ThemedText>
    </Column>
  );

  return (
    <HeaderGradient mountainHeight={height / 7} style={styles.screen}>
      <SafeAreaView style={styles.screen}>
        <Row gap="sm" justify="space-between" style={styles.toolbar}>
          <IconButton
            label={t('common:close')}
            icon="close"
            variant="header"
            onPress={navigateBack}
          />
          <Row gap="sm" aria-live="polite">
            <Icon
              name={isOffline ? 'cloud-offline' : 'people'}
              size={18 * scale}
              color="onHeader"
            />
            <ThemedText {...getTextProps('label')} isTabular>
              {memberCount < MAX_MEMBER_COUNT
                ? t('memberCount', {count: memberCount})
                : t('invite.full')}
            </ThemedText>
          </Row>
          <IconButton
            label={t('invite.share')}
            icon="share-outline"
            variant="header"
            onPress={shareInvite}
          />
        </Row>
        <ScrollView
          contentContainerStyle={[
            styles.content,
            isLandscape && {flexDirection: 'row', gap: SPACING.xxxl * scale},
          ]}>
          {!isLandscape && title}
          <View
            accessible
            role="img"
            aria-label={t('invite.qrLabel', {name: group.name})}
            style={[styles.panel, {padding: panelSize * QUIET_ZONE_FRACTION}]}>
            <QrCode
              value={createInviteLink(group.code)}
              size={panelSize * (1 - 2 * QUIET_ZONE_FRACTION)}
              color={QR_COLOR}
            />
          </View>
          <Column style={{width: panelSize, gap: SPACING.lg * scale}}>
            {isLandscape && title}
            <CodeTiles code={group.code} isOnHeader size={panelSize / 5.4} />
            <Column gap="xs">
              <ThemedText {...getTextProps('bodyStrong')}>
                {t('invite.getApp')}
              </ThemedText>
              <ThemedText {...getTextProps('body')} color="onHeaderSecondary">
                {t('invite.scan')}
              </ThemedText>
            </Column>
          </Column>
        </ScrollView>
      </SafeAreaView>
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  toolbar: {paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.md},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SCREEN_PADDING,
  },
  panel: {borderRadius: RADIUS.sheet, backgroundColor: QR_BACKGROUND},
});
