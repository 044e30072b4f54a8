import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { TokenElements } from './useTokenElements';
import { useIsReduceMotionEnabled } from '../../../components/ReduceMotionProvider';
import type { Token } from '../../../domain/reader/tokens';

/** A word within this fraction of the viewport's height from its bottom counts as out of view. */
const BOTTOM_MARGIN_RATIO = 0.15;

interface FollowingScrollViewProps {
  followedWord: Token | undefined;
  measureToken: TokenElements['measureToken'];
  children: ReactNode;
}

/** Scrolls `followedWord` into view each time that it changes. */
export function FollowingScrollView({
  followedWord,
  measureToken,
  children,
}: FollowingScrollViewProps) {
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const word = followedWord && measureToken(followedWord);
    const viewport = viewportRef.current?.getBoundingClientRect();
    const content = contentRef.current?.getBoundingClientRect();
    if (!word || !viewport || !content) return;

    const wordCenter = word.y + word.height / 2;
    const offsetRatio = (wordCenter - viewport.y) / viewport.height;
    if (offsetRatio > 0 && offsetRatio < 1 - BOTTOM_MARGIN_RATIO) return;
    scrollViewRef.current?.scrollTo({
      y: wordCenter - content.y - viewport.height / 3,
      animated: !isReduceMotionEnabled,
    });
  }, [followedWord, measureToken, isReduceMotionEnabled]);

  return (
    <View ref={viewportRef} style={styles.viewport}>
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <View ref={contentRef} style={styles.content}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 }, content: { flexGrow: 1 } });
