import { type ComponentPropsWithRef, type ReactNode, useState } from 'react';
import { Platform, TextInput, View } from 'react-native';

import { AppText, MAX_FONT_SCALE } from './AppText';
import { Icon, type IconName } from './Icon';
import { LiveText } from './LiveText';
import { isRtl } from '../i18n/i18n';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useColors } from '../theme/ThemeContext';
import { radii, sizes, spacing, typography } from '../theme/tokens';

// Android reads `direction`, and iOS `writingDirection`.
const LEFT_TO_RIGHT_STYLE = { direction: 'ltr', writingDirection: 'ltr' } as const;
// iOS makes the highlight translucent by itself. On Android, an opaque one hides the text.
const SELECTION_ALPHA = Platform.OS === 'android' ? '59' : 'ff';
// Tells a placeholder from typed text, and keeps a contrast of 4.5:1 in every theme.
const PLACEHOLDER_ALPHA = 'b3';

interface TextFieldProps extends ComponentPropsWithRef<typeof TextInput> {
  label: string;
  /** Gives `label` to screen readers only. */
  isLabelHidden?: boolean;
  /** For text whose order must not follow the layout, such as an address or a signed number. */
  isLeftToRight?: boolean;
  errorMessage?: string;
  icon?: IconName;
  /** An icon button at the end edge. */
  action?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  isLeftToRight,
  errorMessage,
  icon,
  action,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="caption" color="textMuted">
          {label}
        </AppText>
      )}
      <View
        style={[styles.frame, isFocused && styles.focusedFrame, hasError && styles.invalidFrame]}
      >
        {icon && <Icon name={icon} size={18} color="textMuted" />}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textMuted + PLACEHOLDER_ALPHA}
          cursorColor={colors.accent}
          selectionColor={colors.accent + SELECTION_ALPHA}
          selectionHandleColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isRtl() && styles.rtlInput,
            isLeftToRight && LEFT_TO_RIGHT_STYLE,
            style,
          ]}
        />
        <View style={styles.action}>{action}</View>
      </View>
      {hasError && (
        <LiveText role="alert" variant="caption" color="weak">
          {errorMessage}
        </LiveText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.controlBackground,
  },
  focusedFrame: { borderColor: colors.accent },
  invalidFrame: { borderColor: colors.weak },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Unlike Text, TextInput does not mirror its alignment.
  rtlInput: { textAlign: 'right' },
  action: { minWidth: spacing.sm },
}));
