import {useCallback, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {createRequiredContext} from '@/lib/createRequiredContext';
import {RADIUS, SPACING} from '@/styles/tokens';
import {createThemedStyles} from '@/styles/useTheme';

import {Button} from './Button';
import {IconTile, type IconName} from './Icon';
import {Column} from './Layout';
import {Overlay} from './Overlay';
import {ThemedText} from './ThemedText';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

interface DialogProps extends Confirmation {
  onAnswer(isConfirmed: boolean): void;
}

/** `useConfirm()` returns a function that shows the dialog and resolves to the user's answer. */
const [ConfirmContext, useConfirm] =
  createRequiredContext<(confirmation: Confirmation) => Promise<boolean>>(
    'ConfirmContext',
  );

export {useConfirm};

export function ConfirmProvider({children}: PropsWithChildren) {
  const [dialog, setDialog] = useState<DialogProps | null>(null);

  const requestConfirmation = useCallback(
    (confirmation: Confirmation) =>
      new Promise<boolean>(resolve => {
        setDialog({
          ...confirmation,
          onAnswer: isConfirmed => {
            setDialog(null);
            resolve(isConfirmed);
          },
        });
      }),
    [],
  );

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {dialog && <Dialog {...dialog} />}
    </ConfirmContext>
  );
}

/** Returns a function that asks whether to discard typed text. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();
  return () =>
    requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}

function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  icon,
  onAnswer,
}: DialogProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Overlay
      role="alertdialog"
      label={title}
      onRequestClose={() => onAnswer(false)}>
      <View style={styles.container}>
        <View style={styles.card}>
          <ScrollView
            persistentScrollbar
            style={styles.scrollView}
            contentContainerStyle={styles.content}>
            <IconTile
              name={icon ?? (isDestructive ? 'trash' : 'help')}
              tone={isDestructive ? 'rose' : 'primary'}
              size={52}
            />
            <ThemedText
              role="heading"
              variant="heading"
              isCentered
              maxFontSizeMultiplier={1.4}>
              {title}
            </ThemedText>
            <ThemedText
              color="textSecondary"
              isCentered
              maxFontSizeMultiplier={1.4}>
              {message}
            </ThemedText>
          </ScrollView>
          <Column gap="sm" style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={cancelLabel ?? t('cancel')}
              variant="secondary"
              onPress={() => onAnswer(false)}
            />
          </Column>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xxl,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '88%',
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  scrollView: {flexGrow: 0},
  content: {
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xxl,
    paddingBottom: SPACING.md,
  },
  buttons: {padding: SPACING.xxl, paddingTop: SPACING.md},
}));
