import {StyleSheet} from 'react-native';

import type {Tone} from '@/styles/themes';
import {RADIUS} from '@/styles/tokens';
import {useTheme} from '@/styles/useTheme';

import {Icon, type IconName} from './Icon';
import {Column, Row} from './Layout';
import {ThemedText} from './ThemedText';
import {Touchable} from './Touchable';
import {useAnnouncement} from './useAnnouncement';

export interface Action {
  label: string;
  onPress(): void;
}

interface BannerProps {
  icon: IconName;
  message: string;
  title?: string;
  /** `rose` marks an error, which screen readers announce. */
  tone?: Tone;
  action?: Action;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'amber',
  action,
}: BannerProps) {
  const {colors} = useTheme();
  const isError = tone === 'rose';
  useAnnouncement(isError ? message : undefined);
  return (
    <Row
      gap="md"
      align="flex-start"
      style={[styles.banner, {backgroundColor: colors[`${tone}Tint`]}]}>
      <Icon name={icon} color={tone} />
      <Column gap="xs" isFlexible>
        {!!title && <ThemedText variant="label">{title}</ThemedText>}
        <ThemedText variant="bodySmall" role={isError ? 'alert' : undefined}>
          {message}
        </ThemedText>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => action.onPress()}
            hitSlop={14}
            style={styles.action}>
            <ThemedText variant="label" color={tone}>
              {action.label}
            </ThemedText>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {padding: 14, borderRadius: RADIUS.field},
  action: {alignSelf: 'flex-start'},
});
