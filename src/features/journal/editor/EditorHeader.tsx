import {useIsFocused} from 'expo-router';
import {StatusBar} from 'expo-status-bar';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button, IconButton} from '@/components/Button';
import {Column, Row} from '@/components/Layout';
import {navigateBack} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';
import {CONTENT_COLUMN, SCREEN_PADDING, SPACING} from '@/styles/tokens';
import {useTheme} from '@/styles/useTheme';

interface EditorHeaderProps {
  title: string;
  hasDraft: boolean;
  isSaving: boolean;
  onSave(): void;
  onDiscard(): void;
}

/** Lower than the gradient header, which leaves more lines above the keyboard. */
export function EditorHeader({
  title,
  hasDraft,
  isSaving,
  onSave,
  onDiscard,
}: EditorHeaderProps) {
  const {t} = useTranslation(['journal', 'common']);
  const {scheme} = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Row gap="sm" style={[styles.header, {marginTop: insets.top}]}>
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      <IconButton
        label={t('common:back')}
        icon="chevron-back"
        color="text"
        onPress={navigateBack}
      />
      <Column isFlexible>
        <ThemedText
          role="heading"
          variant="bodyStrong"
          maxFontSizeMultiplier={1.15}>
          {title}
        </ThemedText>
        <ThemedText
          variant="caption"
          color="textTertiary"
          maxFontSizeMultiplier={1.15}>
          {t(hasDraft ? 'drafts.saved' : 'eyebrow')}
        </ThemedText>
      </Column>
      {hasDraft && (
        <IconButton
          label={t('drafts.discard')}
          icon="trash-outline"
          onPress={onDiscard}
        />
      )}
      <Button
        label={t('common:save')}
        isCompact
        isBusy={isSaving}
        onPress={onSave}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    paddingLeft: SPACING.sm,
    paddingRight: SCREEN_PADDING,
    paddingVertical: SPACING.sm,
  },
});
