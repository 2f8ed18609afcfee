import {ThemedText} from '@/components/ThemedText';

/**
 * Goes above a submit button, from where a field's error can be scrolled out of view. It is not
 * an alert, which would interrupt the announcement of that error.
 */
export function ErrorSummary({message}: {message: string}) {
  return (
    <ThemedText variant="caption" color="rose" isCentered>
      {message}
    </ThemedText>
  );
}
