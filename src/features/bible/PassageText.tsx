import {useTranslation} from 'react-i18next';

import {Column} from '@/components/Layout';
import {Skeleton, SkeletonBlock} from '@/components/Skeleton';
import {ThemedText, type ThemedTextProps} from '@/components/ThemedText';
import {formatReference} from '@/lib/scripture/passage';
import type {ColorName} from '@/styles/themes';

import {usePassageText} from './translations/usePassageText';

interface PassageTextProps extends Pick<
  ThemedTextProps,
  'variant' | 'color' | 'isCentered' | 'numberOfLines'
> {
  /** An OSIS string. */
  reference: string;
  /** Omits the line "Isaiah 58:8 · WEB" below the text. */
  isCitationHidden?: boolean;
}

export function PassageText({
  reference,
  isCitationHidden,
  variant = 'scripture',
  ...textProps
}: PassageTextProps) {
  const {t} = useTranslation('downloads');
  const {data: excerpt, isError} = usePassageText(reference);
  const {color, isCentered} = textProps;
  const secondaryColor: ColorName = color?.startsWith('onHeader')
    ? 'onHeaderSecondary'
    : 'textTertiary';

  if (!excerpt && !isError) {
    return (
      <Skeleton>
        <SkeletonBlock />
        <SkeletonBlock />
        <SkeletonBlock width="55%" />
      </Skeleton>
    );
  }
  if (!excerpt) {
    return (
      <ThemedText
        variant="bodySmall"
        color={secondaryColor}
        isCentered={isCentered}>
        {t('passage.loadFailed')}
      </ThemedText>
    );
  }
  const {text, abbreviation, language} = excerpt;
  return (
    <Column gap="sm">
      <ThemedText
        variant={variant}
        accessibilityLanguage={language}
        {...textProps}>
        {text || t('passage.omitted', {abbreviation})}
      </ThemedText>
      {!isCitationHidden && (
        <ThemedText
          variant="caption"
          color={secondaryColor}
          isCentered={isCentered}>
          {t('passage.citation', {
            reference: formatReference(reference),
            abbreviation,
          })}
        </ThemedText>
      )}
    </Column>
  );
}
