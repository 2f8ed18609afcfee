import {Icon} from './Icon';
import {Row} from './Layout';
import {ThemedText} from './ThemedText';
import {useAnnouncement} from './useAnnouncement';

/** Draws nothing without a `message`. */
export function FieldError({message}: {message?: string}) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" size={16} color="rose" />
      <ThemedText role="alert" variant="caption" color="rose" style={{flex: 1}}>
        {message}
      </ThemedText>
    </Row>
  );
}
