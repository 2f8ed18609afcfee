import {Column} from './Layout';
import {ProgressBar} from './ProgressBar';
import {ThemedText} from './ThemedText';

interface HeaderProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** A progress bar above its label, for a ScreenHeader. Screen readers get only the label. */
export function HeaderProgress({label, fraction}: HeaderProgressProps) {
  return (
    <Column gap="sm">
      <Column aria-hidden>
        <ProgressBar
          label={label}
          fraction={fraction}
          color="ringProgress"
          trackColor="headerControl"
        />
      </Column>
      <ThemedText
        variant="caption"
        color="onHeaderSecondary"
        maxFontSizeMultiplier={1.3}>
        {label}
      </ThemedText>
    </Column>
  );
}
