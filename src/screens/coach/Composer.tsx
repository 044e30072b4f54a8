import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { countExcessCharacters, isValidQuestion } from '../../domain/coach/messages';
import { detectTextDirection } from '../../domain/coach/textDirection';
import { draftChanged, selectDraft } from '../../store/coach/draftSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { arabicTypography, sizes, spacing } from '../../theme/tokens';

const MAX_FONT_SCALE = 1.3;
const MAX_VISIBLE_LINE_COUNT = 4;
// A question may be in Arabic in either interface, and a phone clips Arabic in a shorter line.
const { lineHeight } = arabicTypography.body;
const VERTICAL_PADDING = 10;

interface ComposerProps {
  canSend: boolean;
  onSend: (text: string) => void;
}

export function Composer({ canSend, onSend }: ComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectDraft);
  const direction = detectTextDirection(draft);
  const excessCount = countExcessCharacters(draft);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // A multiline input can keep its height after its value is cleared in code.
  const emptyHeight = lineHeight * fontScale + 2 * VERTICAL_PADDING;
  const isSendEnabled = canSend && isValidQuestion(draft);
  return (
    <>
      {excessCount > 0 && (
        <Notice variant="error" message={t('coach.composer.tooLong', { count: excessCount })} />
      )}
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            multiline
            isLabelHidden
            label={t('coach.composer.label')}
            placeholder={t('coach.composer.label')}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            value={draft}
            onChangeText={(text) => dispatch(draftChanged(text))}
            style={[
              styles.input,
              draft === '' && [styles.emptyInput, { height: emptyHeight }],
              direction && styles[direction],
            ]}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label={t('coach.composer.send')}
          color={isSendEnabled ? 'controlBackground' : 'text'}
          disabled={!isSendEnabled}
          onPress={() => onSend(draft)}
          style={[styles.sendButton, isSendEnabled && styles.enabledSendButton]}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  input: {
    lineHeight,
    maxHeight: MAX_VISIBLE_LINE_COUNT * lineHeight + 2 * VERTICAL_PADDING,
    paddingVertical: VERTICAL_PADDING,
  },
  emptyInput: { paddingBottom: 0, textAlignVertical: 'top' },
  ltr: { textAlign: 'left' },
  rtl: { textAlign: 'right' },
  sendButton: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: sizes.button / 2,
    backgroundColor: colors.track,
  },
  enabledSendButton: { backgroundColor: colors.accent },
}));
