import type {ReactNode} from 'react';

import {Column, Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';

import {Avatar} from './Avatar';
import {useFormatPostDetails, type PostDetails} from './useFormatPostDetails';

interface PostHeaderProps extends PostDetails {
  displayName: string;
  trailing?: ReactNode;
}

/** The public part of a post apart from its message. The feed and its previews share it. */
export function PostHeader({
  displayName,
  trailing,
  ...details
}: PostHeaderProps) {
  const formatPostDetails = useFormatPostDetails();
  return (
    <Row gap="md">
      <Avatar displayName={displayName} />
      <Column isFlexible>
        <ThemedText variant="bodyStrong" maxFontSizeMultiplier={1.5}>
          {displayName}
        </ThemedText>
        <ThemedText
          variant="caption"
          color="textTertiary"
          maxFontSizeMultiplier={1.5}>
          {formatPostDetails(details)}
        </ThemedText>
      </Column>
      {trailing}
    </Row>
  );
}
