import type { TimePickerProps } from '../src/services/TimePicker';
import { useColors } from '../src/theme/ThemeContext';
import { fontFamilies, radii, spacing } from '../src/theme/tokens';

/** The browser's time input, in place of the native picker. */
export function FakeTimePicker({ time, onChange }: TimePickerProps) {
  const colors = useColors();
  return (
    <input
      type="time"
      aria-label="Time"
      value={time}
      onChange={({ target }) => target.value !== '' && onChange(target.value)}
      style={{
        alignSelf: 'center',
        padding: spacing.lg,
        border: 'none',
        borderRadius: radii.card,
        font: `30px ${fontFamilies.semiBold}`,
        color: colors.text,
        colorScheme: 'dark',
        background: colors.controlBackground,
      }}
    />
  );
}
