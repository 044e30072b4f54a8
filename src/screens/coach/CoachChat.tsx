import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Composer } from './Composer';
import { FadedEdges } from './FadedEdges';
import { MessageList } from './MessageList';
import { PrivacyButton } from './PrivacyButton';
import { StatusNotice } from './StatusNotice';
import { SuggestedPrompts } from './SuggestedPrompts';
import { TypingIndicator } from './TypingIndicator';
import { UnansweredLabel } from './UnansweredLabel';
import { useCoachThread } from './useCoachThread';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { useIsKeyboardVisible } from '../../components/useIsKeyboardVisible';
import { spacing } from '../../theme/tokens';
import { useIsCompact } from '../../theme/useIsCompact';

export function CoachChat() {
  const { t } = useTranslation();
  const { messages, status, ...thread } = useCoachThread();
  // With the keyboard open, a small phone has room for the thread and the composer only.
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompact = useIsCompact();
  const canSend = messages !== undefined && status.kind === 'ready';

  function renderThreadEnd() {
    if (status.kind === 'waiting') return <TypingIndicator />;
    if (messages?.[0]?.role === 'user') return <UnansweredLabel onEdit={thread.editLastQuestion} />;
    if (!canSend || isKeyboardVisible) return null;
    return <SuggestedPrompts messages={messages} onSelect={thread.askQuestion} />;
  }

  function renderThread() {
    if (!messages) return <LoadingState />;
    if (messages.length === 0) {
      return (
        <EmptyState
          icon={isCompact || isKeyboardVisible ? undefined : 'chatbubble-ellipses-outline'}
          title={t('coach.empty.title')}
          message={t('coach.empty.message')}
        >
          <SuggestedPrompts messages={[]} isDisabled={!canSend} onSelect={thread.askQuestion} />
        </EmptyState>
      );
    }
    return (
      <MessageList
        messages={messages}
        footer={renderThreadEnd()}
        onOldestReached={thread.loadOlderMessages}
      />
    );
  }

  if (thread.hasLoadFailed) return <ErrorState onRetry={thread.reloadMessages} />;
  return (
    <>
      {!isKeyboardVisible && <PrivacyButton />}
      <FadedEdges>{renderThread()}</FadedEdges>
      <View style={styles.footer}>
        <StatusNotice status={status} onRetry={thread.retryLastQuestion} />
        <Composer canSend={canSend} onSend={thread.askQuestion} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
