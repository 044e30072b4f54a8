import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { DateHeading } from './DateHeading';
import { MessageBubble } from './MessageBubble';
import { useIsReduceMotionEnabled } from '../../components/ReduceMotionProvider';
import type { CoachMessage } from '../../domain/coach/messages';
import { toLocalDate } from '../../domain/dates';
import { spacing } from '../../theme/tokens';

interface MessageListProps {
  /** Newest first. */
  messages: CoachMessage[];
  /** Shown below the newest message. */
  footer: ReactElement | null;
  onOldestReached: () => void;
}

/** The list is inverted, so it opens at the newest message and stays there when it is resized. */
export function MessageList({ messages, footer, onOldestReached }: MessageListProps) {
  const listRef = useRef<FlatList<CoachMessage>>(null);
  const animated = !useIsReduceMotionEnabled();
  const [newestMessage] = messages;
  const newestQuestionId = newestMessage?.role === 'user' ? newestMessage.id : null;

  useEffect(() => {
    if (newestQuestionId) listRef.current?.scrollToOffset({ offset: 0, animated });
  }, [newestQuestionId, animated]);

  // Has no effect on a reply that fits. The list records the row's height after this event.
  function scrollToStartOfNewestReply() {
    requestAnimationFrame(() =>
      listRef.current?.scrollToIndex({
        index: 0,
        viewPosition: 1,
        viewOffset: -spacing.sm,
        animated,
      }),
    );
  }

  function renderMessage({ item: message, index }: ListRenderItemInfo<CoachMessage>) {
    const date = toLocalDate(message.createdAt);
    const previousMessage = messages[index + 1];
    const isFirstOfDate = !previousMessage || toLocalDate(previousMessage.createdAt) !== date;
    const isNewestReply = index === 0 && message.role === 'assistant';
    return (
      <View style={styles.row} onLayout={isNewestReply ? scrollToStartOfNewestReply : undefined}>
        {isFirstOfDate && <DateHeading date={date} />}
        <MessageBubble author={message.role} text={message.text} />
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      renderItem={renderMessage}
      ListHeaderComponent={footer}
      onEndReached={onOldestReached}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // On Android, clipping makes the text unselectable.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { paddingVertical: 6 },
});
