import {router} from 'expo-router';
import type {PropsWithChildren} from 'react';
import Markdown, {
  hasParents,
  type RenderRules,
} from 'react-native-markdown-display';

import {Column, Row} from '@/components/Layout';
import {TextSpan, ThemedText} from '@/components/ThemedText';
import {SPACING} from '@/styles/tokens';
import {FONTS} from '@/styles/typography';
import {createThemedStyles} from '@/styles/useTheme';

const BODY_TEXT = {fontSize: 17, lineHeight: 29};

/** The library's own rules ignore the theme and the font scale limit, and set no roles. */
const RENDER_RULES: RenderRules = {
  body: (node, children) => (
    <Column key={node.key} gap="lg">
      {children}
    </Column>
  ),
  paragraph: (node, children) => <Column key={node.key}>{children}</Column>,
  heading2: (node, children) => (
    <Column key={node.key} style={{marginTop: SPACING.lg}}>
      {children}
    </Column>
  ),
  textgroup: (node, children, parents) =>
    hasParents(parents, 'heading2') ? (
      <ThemedText key={node.key} role="heading" variant="heading">
        {children}
      </ThemedText>
    ) : (
      <ThemedText key={node.key} variant="prose" style={BODY_TEXT}>
        {children}
      </ThemedText>
    ),
  text: node => node.content,
  strong: (node, children) => (
    <StyledSpan key={node.key} styleName="strong">
      {children}
    </StyledSpan>
  ),
  em: (node, children) => (
    <StyledSpan key={node.key} styleName="emphasis">
      {children}
    </StyledSpan>
  ),
  link: (node, children) => (
    <ArticleLink key={node.key} href={node.attributes.href}>
      {children}
    </ArticleLink>
  ),
  bullet_list: (node, children) => (
    <Column key={node.key} gap="sm">
      {children}
    </Column>
  ),
  ordered_list: (node, children) => (
    <Column key={node.key} gap="sm">
      {children}
    </Column>
  ),
  list_item: (node, children, parents) => (
    <Row key={node.key} gap="sm" align="flex-start">
      <ThemedText
        variant="bodyStrong"
        color="primary"
        isCentered
        isTabular
        style={{lineHeight: BODY_TEXT.lineHeight, minWidth: SPACING.lg}}>
        {hasParents(parents, 'ordered_list') ? `${node.index + 1}.` : '•'}
      </ThemedText>
      <Column isFlexible>{children}</Column>
    </Row>
  ),
};

function StyledSpan({
  styleName,
  children,
}: PropsWithChildren<{styleName: 'strong' | 'emphasis'}>) {
  return <TextSpan style={useStyles()[styleName]}>{children}</TextSpan>;
}

/** `href` is a route of the app: a passage or another article. */
function ArticleLink({href, children}: PropsWithChildren<{href: string}>) {
  const styles = useStyles();
  return (
    <TextSpan role="link" style={styles.link} onPress={() => router.push(href)}>
      {children}
    </TextSpan>
  );
}

export function ArticleBody({markdown}: {markdown: string}) {
  return <Markdown rules={RENDER_RULES}>{markdown}</Markdown>;
}

const useStyles = createThemedStyles(({colors}) => ({
  // Lora's bold weight is not bundled.
  strong: {fontFamily: FONTS.semibold, fontSize: 16},
  emphasis: {fontFamily: FONTS.serifItalic},
  link: {color: colors.primary, textDecorationLine: 'underline'},
}));
