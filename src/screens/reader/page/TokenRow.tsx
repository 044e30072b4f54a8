import { memo } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { PageStyles } from './pageStyles';
import { type Mark, TokenText } from './TokenText';
import type { TokenElements } from './useTokenElements';
import type { Mistake } from '../../../domain/entries';
import { isMarked, isTokenHidden, type SelfTest } from '../../../domain/reader/selfTest';
import type { Token } from '../../../domain/reader/tokens';

interface TokenRowProps extends SelfTest {
  tokens: Token[];
  showsFirstWords: boolean;
  pastMistakes: Mistake[] | undefined;
  playingVerseKey: string | null;
  registerElement: TokenElements['registerElement'];
  pageStyles: PageStyles;
  style: StyleProp<ViewStyle>;
}

/** A printed line, or a paragraph of large text. */
export const TokenRow = memo(function TokenRow({
  tokens,
  showsFirstWords,
  pastMistakes = [],
  playingVerseKey,
  registerElement,
  pageStyles,
  style,
  ...selfTest
}: TokenRowProps) {
  function getMark(token: Token): Mark | undefined {
    if (isMarked(selfTest.mistakes, token)) return 'mistake';
    return isMarked(pastMistakes, token) ? 'pastMistake' : undefined;
  }

  return (
    <View testID="mushaf-line" style={style}>
      {tokens.map((token) => {
        const isHidden = isTokenHidden(selfTest, token, { showsFirstWords });
        return (
          <TokenText
            key={token.id}
            token={token}
            styles={pageStyles}
            isHidden={isHidden}
            isPlaying={token.verseKey === playingVerseKey}
            mark={isHidden ? undefined : getMark(token)}
            registerElement={registerElement}
          />
        );
      })}
    </View>
  );
});
