import { useState } from 'react';

import type { Tool } from './sheets/ToolSheet';
import {
  INITIAL_SELF_TEST,
  revealOnTap,
  toggleMistake,
  toggleText,
} from '../../domain/reader/selfTest';
import type { Token } from '../../domain/reader/tokens';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { readerOptionsChanged, selectReaderOptions } from '../../store/reader/slice';

interface SelfTestActions {
  openTool: (tool: Tool) => void;
  playVerse: (verseKey: string) => void;
}

/** The self-test of a page with `words`, and the gestures that change it. */
export function useSelfTest(words: Token[], { openTool, playVerse }: SelfTestActions) {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const options = useAppSelector(selectReaderOptions);
  const [selfTest, setSelfTest] = useState(INITIAL_SELF_TEST);

  function handleToggleText() {
    setSelfTest(toggleText);
    if (options.hasSeenGestures) return;
    openTool({ name: 'gestures' });
    dispatch(readerOptionsChanged({ hasSeenGestures: true }));
  }

  function handlePress(token: Token | undefined) {
    if (selfTest.isTextHidden) {
      setSelfTest((current) => revealOnTap(current, words, token, options));
    } else if (token?.kind === 'marker' && token.isMemorized) {
      playVerse(token.verseKey);
    }
  }

  function handleLongPress(token: Token | undefined) {
    if (!token?.isMemorized) return;
    haptics.playSelection();
    if (token.kind === 'marker') openTool({ name: 'similar', verseKeys: [token.verseKey] });
    else setSelfTest((current) => toggleMistake(current, token));
  }

  return { selfTest, handleToggleText, handlePress, handleLongPress };
}
