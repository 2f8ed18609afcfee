import {Icon} from './Icon';
import {Row} from './Layout';
import {ThemedText} from './ThemedText';

/** Draws nothing without a `message`. */
export function FieldError({message}: {message?: string}) {
  if (!message) {
    return null;
  }
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" size={16} color="rose" />
      <ThemedText
        role="alert"
        aria-live="polite"
        variant="caption"
        color="rose"
        style={{flex: 1}}>
        {message}
      </ThemedText>
    </Row>
  );
}
