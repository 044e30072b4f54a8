import { memo } from 'react';
import { Text } from 'react-native';

import { MushafText } from './MushafText';
import { getWordBox, type PageStyles } from './pageStyles';
import { parseVerseKey } from '../../../domain/mushaf/verseKey';
import type { Token } from '../../../domain/reader/tokens';
import { i18n } from '../../../i18n/i18n';

export type Mark = 'mistake' | 'pastMistake';

interface TokenTextProps {
  token: Token;
  styles: PageStyles;
  isHidden: boolean;
  isPlaying: boolean;
  mark: Mark | undefined;
  registerElement: (token: Token, element: Text | null) => void;
}

/** A page has about 150 of these, so each is one native node with no hook or touch handler. */
export const TokenText = memo(function TokenText({
  token,
  styles,
  isHidden,
  isPlaying,
  mark,
  registerElement,
}: TokenTextProps) {
  const isMarker = token.kind === 'marker';
  const box = getWordBox(token.text, styles);
  const placeholderStyle = isPlaying ? styles.playingPlaceholder : styles.placeholder;
  const stateStyle = isHidden
    ? styles.hidden
    : [
        isMarker && styles.ornament,
        isPlaying && styles.playing,
        mark && styles[mark],
        !token.isMemorized && styles.dimmed,
      ];
  return (
    <MushafText
      ref={(element) => registerElement(token, element)}
      testID={token.id}
      role={isMarker ? 'button' : undefined}
      aria-label={getTokenLabel(token, mark)}
      aria-current={(isMarker && isPlaying) || undefined}
      aria-hidden={isHidden}
      aria-disabled={!token.isMemorized}
      accessible={!isHidden}
      spaceCount={box.spaceCount}
      style={[box.style, stateStyle]}
    >
      {isHidden ? <Text style={placeholderStyle}>{token.text}</Text> : token.text}
    </MushafText>
  );
});

function getTokenLabel({ kind, verseKey, text }: Token, mark: Mark | undefined) {
  if (kind === 'marker') return i18n.t('reader.ayah', parseVerseKey(verseKey));
  if (mark === 'mistake') return i18n.t('reader.markedWord', { word: text });
  if (mark === 'pastMistake') return i18n.t('reader.previouslyMarkedWord', { word: text });
  return undefined;
}
