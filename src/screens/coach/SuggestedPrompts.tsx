import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '../../components/PillButton';
import type { CoachMessage } from '../../domain/coach/messages';
import { toInstant } from '../../domain/dates';
import { useAppSelector } from '../../store/hooks';
import { selectTodayDate } from '../../store/plan/selectors';
import { spacing } from '../../theme/tokens';

const PROMPT_NAMES = ['week', 'priority', 'schedule'] as const;

interface SuggestedPromptsProps {
  messages: CoachMessage[];
  isDisabled?: boolean;
  onSelect: (prompt: string) => void;
}

/** The suggested prompts that have not been asked today. */
export function SuggestedPrompts({ messages, isDisabled, onSelect }: SuggestedPromptsProps) {
  const { t } = useTranslation();
  const startOfToday = toInstant(useAppSelector(selectTodayDate));
  const todayMessages = messages.filter(({ createdAt }) => createdAt >= startOfToday);
  const prompts = PROMPT_NAMES.map((name) => t(`coach.prompts.${name}`)).filter((prompt) =>
    todayMessages.every(({ text }) => text !== prompt),
  );
  return (
    <View style={messages.length > 0 && styles.belowMessages}>
      {prompts.map((prompt) => (
        <PillButton
          key={prompt}
          label={prompt}
          disabled={isDisabled}
          onPress={() => onSelect(prompt)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  belowMessages: { alignItems: 'flex-start', paddingTop: spacing.sm },
});
