import type {DateTimeInputProps} from '@/services/types';
import {MIN_TOUCH_TARGET, RADIUS, SPACING} from '@/styles/tokens';
import {FONTS, TEXT_VARIANTS} from '@/styles/typography';
import {useTheme} from '@/styles/useTheme';

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
}: DateTimeInputProps) {
  const {scheme, colors} = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      required
      // Bounds the year to four digits.
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={({target}) => {
        // The value is empty while a segment is cleared, which a phone's picker never reports.
        if (target.value) {
          onChange(target.value);
        }
      }}
      style={{
        boxSizing: 'border-box',
        minHeight: MIN_TOUCH_TARGET,
        minWidth: 0,
        paddingInline: SPACING.md,
        border: `1px solid ${colors.border}`,
        borderRadius: RADIUS.field,
        backgroundColor: colors.surface,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: FONTS.medium,
        fontSize: TEXT_VARIANTS.body.fontSize,
      }}
    />
  );
}
