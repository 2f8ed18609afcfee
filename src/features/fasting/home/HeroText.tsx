import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';

import {Icon} from '@/components/Icon';
import {Column, Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';

import {RING_SIZES} from '../timer/FastRing';

export function HeroMessage({
  title,
  message,
  children,
}: PropsWithChildren<{title: string; message: string}>) {
  return (
    <Column gap="lg" justify="flex-end" style={styles.message}>
      <Column gap="xs">
        <ThemedText variant="title" color="onHeader">
          {title}
        </ThemedText>
        <ThemedText color="onHeaderSecondary" maxFontSizeMultiplier={1.5}>
          {message}
        </ThemedText>
      </Column>
      {children}
    </Column>
  );
}

interface HeroTitlesProps {
  eyebrow: string;
  title: string;
  detail: string;
  hasChevron?: boolean;
}

export function HeroTitles({
  eyebrow,
  title,
  detail,
  hasChevron,
}: HeroTitlesProps) {
  return (
    <>
      <Row gap="xs">
        <ThemedText
          variant="label"
          color="onHeaderSecondary"
          maxFontSizeMultiplier={1.5}
          style={styles.eyebrow}>
          {eyebrow}
        </ThemedText>
        {hasChevron && (
          <Icon name="chevron-forward" size={14} color="onHeaderSecondary" />
        )}
      </Row>
      <ThemedText
        variant="title"
        color="onHeader"
        maxFontSizeMultiplier={1.25}
        style={styles.title}>
        {title}
      </ThemedText>
      <ThemedText
        variant="caption"
        color="onHeaderSecondary"
        maxFontSizeMultiplier={1.5}>
        {detail}
      </ThemedText>
    </>
  );
}

const styles = StyleSheet.create({
  message: {minHeight: RING_SIZES.compact},
  eyebrow: {flexShrink: 1},
  title: {fontSize: 26},
});
