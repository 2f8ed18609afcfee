import {CheckInSheet} from '../check-in/CheckInSheet';
import {EndFastSheet} from '../end/EndFastSheet';
import {UnwellSheet} from '../end/UnwellSheet';
import type {Fast} from '../types';

export type FastSheetName = 'checkIn' | 'end' | 'unwell';

interface FastSheetsProps {
  fast: Fast;
  sheet: FastSheetName | null;
  onSheetChange(sheet: FastSheetName | null): void;
  onEnded(fast: Fast): void;
}

/** Mount it for an ended fast too, so that a note survives when the fast completes during a check-in. */
export function FastSheets({
  fast,
  sheet,
  onSheetChange,
  onEnded,
}: FastSheetsProps) {
  const sheetProps = {fast, onClose: () => onSheetChange(null)};

  function handleEnded(endedFast: Fast) {
    onSheetChange(null);
    onEnded(endedFast);
  }

  switch (sheet) {
    case 'checkIn':
      return (
        <CheckInSheet
          {...sheetProps}
          onUnwell={() => onSheetChange('unwell')}
        />
      );
    case 'end':
      return <EndFastSheet {...sheetProps} onEnded={handleEnded} />;
    case 'unwell':
      return <UnwellSheet {...sheetProps} onEnded={handleEnded} />;
    case null:
      return null;
  }
}
