import { Pressable, StyleSheet } from 'react-native';

import { FollowingScrollView } from './FollowingScrollView';
import { PrintedText, type TokenRowLayout } from './PrintedText';
import { ReflowedText } from './ReflowedText';
import { TokenRow } from './TokenRow';
import { useTokenElements } from './useTokenElements';
import { narrowSelfTest, type SelfTest } from '../../../domain/reader/selfTest';
import type { Token } from '../../../domain/reader/tokens';
import type { PageLayout } from '../../../mushaf/pageLayout';
import { useAppSelector } from '../../../store/hooks';
import { usePastMistakesQuery } from '../../../store/reader/queries';
import { selectReaderOptions } from '../../../store/reader/slice';

interface PageViewProps {
  page: number;
  layout: PageLayout;
  selfTest: SelfTest;
  playingVerseKey: string | null;
  playingBasmalaSurah: number | null;
  /** `token` is undefined for a touch that is far from any word. */
  onPress: (token: Token | undefined) => void;
  onLongPress: (token: Token | undefined) => void;
}

export function PageView({
  page,
  layout: { rows, words },
  selfTest,
  playingVerseKey,
  playingBasmalaSurah,
  onPress,
  onLongPress,
}: PageViewProps) {
  const options = useAppSelector(selectReaderOptions);
  const { registerElement, measureToken, findTouchedToken } = useTokenElements();
  const { pastMistakes } = usePastMistakesQuery(page, {
    // A page without past mistakes need not render again when the query resolves.
    selectFromResult: ({ data }) => ({ pastMistakes: data?.length ? data : undefined }),
  });

  function renderTokens({ tokens, ...rowProps }: TokenRowLayout, index: number) {
    return (
      <TokenRow
        key={index}
        {...rowProps}
        {...narrowSelfTest(selfTest, tokens)}
        tokens={tokens}
        showsFirstWords={options.showsFirstWords}
        pastMistakes={pastMistakes}
        playingVerseKey={playingVerseKey}
        registerElement={registerElement}
      />
    );
  }

  const textProps = { rows, playingBasmalaSurah, renderTokens };
  const text = (
    <Pressable
      accessible={false}
      tabIndex={-1}
      android_disableSound
      onPress={(event) => onPress(findTouchedToken(event))}
      onLongPress={(event) => onLongPress(findTouchedToken(event))}
      style={styles.touchArea}
    >
      {options.isLargeText ? (
        <ReflowedText {...textProps} fontSize={options.largeFontSize} />
      ) : (
        <PrintedText {...textProps} />
      )}
    </Pressable>
  );
  if (!options.isLargeText) return text;

  const playingWord = words.find((word) => word.verseKey === playingVerseKey);
  const lastRevealedWord = selfTest.isTextHidden ? words[selfTest.revealedCount - 1] : undefined;
  return (
    <FollowingScrollView followedWord={lastRevealedWord ?? playingWord} measureToken={measureToken}>
      {text}
    </FollowingScrollView>
  );
}

const styles = StyleSheet.create({ touchArea: { flexGrow: 1, flexShrink: 1 } });
