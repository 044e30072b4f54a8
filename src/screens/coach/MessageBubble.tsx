import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PageButtons } from './PageButtons';
import { useBubbleStyles } from './useBubbleStyles';
import { AppText } from '../../components/AppText';
import type { CoachMessage } from '../../domain/coach/messages';
import { addDirectionMarks, detectTextDirection } from '../../domain/coach/textDirection';
import { isRtl } from '../../i18n/i18n';
import { arabicTypography, typography } from '../../theme/tokens';

// Android aligns text by `direction`, and iOS by `writingDirection`. Arabic needs taller lines.
const TEXT_STYLES = {
  ltr: { direction: 'ltr', writingDirection: 'ltr', ...typography.body },
  rtl: { direction: 'rtl', writingDirection: 'rtl', ...arabicTypography.body },
} as const;

interface MessageBubbleProps {
  author: CoachMessage['role'];
  text: string;
}

export const MessageBubble = memo(function MessageBubble({ author, text }: MessageBubbleProps) {
  const { t } = useTranslation();
  const styles = useBubbleStyles();
  const direction = detectTextDirection(text) ?? (isRtl() ? 'rtl' : 'ltr');
  return (
    <View testID={`coach-message-${author}`} style={[styles.bubble, styles[author]]}>
      <AppText
        selectable
        accessibilityHint={t(`coach.thread.${author}`)}
        color={author === 'user' ? 'controlBackground' : 'text'}
        style={TEXT_STYLES[direction]}
      >
        {addDirectionMarks(text, direction)}
      </AppText>
      {author === 'assistant' && <PageButtons reply={text} />}
    </View>
  );
});
