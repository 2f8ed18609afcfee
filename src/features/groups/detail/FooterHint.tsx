import {ThemedText} from '@/components/ThemedText';

export function FooterHint({children}: {children: string}) {
  return (
    <ThemedText
      variant="label"
      color="textSecondary"
      isCentered
      maxFontSizeMultiplier={1.4}>
      {children}
    </ThemedText>
  );
}
