import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useIsFocused} from 'expo-router';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CONTENT_COLUMN, RADIUS, SCREEN_PADDING, SPACING} from '@/styles/tokens';
import {createThemedStyles} from '@/styles/useTheme';

import {IconButton} from './Button';
import {useConfirmDiscard} from './Dialog';
import {Column, Row} from './Layout';
import {Overlay} from './Overlay';
import {ThemedText} from './ThemedText';
import {IsInSheetContext} from './useFieldInput';
import {useFocusedFieldScroll} from './useFocusedFieldScroll';

// Without a direction, the sheet's drag cancels a slider or a horizontal list on Android.
const DRAG_START_OFFSETS_Y: [number, number] = [-8, 8];
const DRAG_CANCEL_OFFSETS_X: [number, number] = [-12, 12];

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Must unmount the sheet. */
  onClose(): void;
  /** Asks before closing, and turns off closing by a drag. */
  hasUnsavedText?: boolean;
}

/** Open while mounted. It hides while another screen covers its own, and returns with Back. */
export function Sheet({
  title,
  subtitle,
  onClose,
  hasUnsavedText,
  children,
}: SheetProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const confirmDiscard = useConfirmDiscard();
  const fieldScrollProps = useFocusedFieldScroll();

  async function requestClose() {
    if (!hasUnsavedText || (await confirmDiscard())) {
      onClose();
    }
  }

  if (!isFocused) {
    return null;
  }
  return (
    <Overlay role="dialog" label={title} onRequestClose={requestClose}>
      <BottomSheet
        // The default makes the whole sheet one element for VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={insets.top + SPACING.md}
        enablePanDownToClose={!hasUnsavedText}
        activeOffsetY={DRAG_START_OFFSETS_Y}
        failOffsetX={DRAG_CANCEL_OFFSETS_X}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}>
        <BottomSheetScrollView
          {...fieldScrollProps}
          keyboardShouldPersistTaps="handled">
          <Column
            gap="lg"
            style={[
              styles.content,
              {paddingBottom: insets.bottom + SPACING.xl},
            ]}>
            <Row gap="sm" align="flex-start">
              <Column isFlexible style={styles.titles}>
                <ThemedText
                  role="heading"
                  variant="heading"
                  maxFontSizeMultiplier={1.4}>
                  {title}
                </ThemedText>
                {!!subtitle && (
                  <ThemedText
                    variant="caption"
                    color="textTertiary"
                    maxFontSizeMultiplier={1.6}>
                    {subtitle}
                  </ThemedText>
                )}
              </Column>
              <IconButton
                label={t('close')}
                icon="close"
                onPress={requestClose}
              />
            </Row>
            <IsInSheetContext value>{children}</IsInSheetContext>
          </Column>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

function SheetBackground({style}: Pick<ViewProps, 'style'>) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
    pointerEvents: 'none',
  },
  handle: {alignItems: 'center', paddingTop: 10, paddingBottom: 6},
  handleBar: {
    width: 36,
    height: 5,
    borderRadius: RADIUS.pill,
    opacity: 0.5,
    backgroundColor: colors.textTertiary,
  },
  content: {...CONTENT_COLUMN, paddingHorizontal: SCREEN_PADDING},
  titles: {gap: 2, paddingTop: 6},
}));
