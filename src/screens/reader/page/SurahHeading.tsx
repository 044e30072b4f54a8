import { memo } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { MushafText } from './MushafText';
import type { PageStyles } from './pageStyles';
import { buildStarPath } from '../../../components/starGeometry';
import type { HeadingRow } from '../../../mushaf/pageLayout';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useColors } from '../../../theme/ThemeContext';
import { spacing } from '../../../theme/tokens';

const STAR_SIZE = 20;
const STAR_CENTER = STAR_SIZE / 2;
const STAR_PATH = buildStarPath(STAR_CENTER, STAR_CENTER - 1);

interface SurahHeadingProps {
  row: HeadingRow;
  playingBasmalaSurah: number | null;
  pageStyles: PageStyles;
  /** Sets the row's height. */
  style: StyleProp<ViewStyle>;
}

/** A surah's framed name, or its basmala. */
export const SurahHeading = memo(function SurahHeading({
  row,
  playingBasmalaSurah,
  pageStyles,
  style,
}: SurahHeadingProps) {
  const isBanner = row.kind === 'banner';
  const isPlaying = !isBanner && row.surahNumber === playingBasmalaSurah;
  return (
    <View style={[style, pageStyles.centeredLine, !row.isMemorized && pageStyles.dimmed]}>
      {isBanner && <BannerFrame starSize={0.9 * pageStyles.word.fontSize} />}
      <MushafText
        role={isBanner ? 'heading' : undefined}
        aria-disabled={!row.isMemorized}
        style={[pageStyles.word, isBanner && pageStyles.ornament, isPlaying && pageStyles.playing]}
      >
        {row.text}
      </MushafText>
    </View>
  );
});

function BannerFrame({ starSize }: { starSize: number }) {
  const styles = useStyles();
  const { pageOrnament } = useColors();
  const star = (
    <Svg width={starSize} height={starSize} viewBox={`0 0 ${STAR_SIZE} ${STAR_SIZE}`}>
      <Path d={STAR_PATH} fill="none" stroke={pageOrnament} />
      <Circle cx={STAR_CENTER} cy={STAR_CENTER} r={2.5} fill="none" stroke={pageOrnament} />
    </Svg>
  );
  return (
    <View aria-hidden style={styles.outerFrame}>
      <View style={styles.innerFrame}>
        {star}
        {star}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outerFrame: {
    position: 'absolute',
    top: '9%',
    bottom: '5%',
    width: '100%',
    padding: spacing.xxs,
    borderRadius: 9,
    borderWidth: 1,
    borderColor: colors.pageOrnament,
    backgroundColor: colors.pageBannerBackground,
  },
  innerFrame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.pagePlaceholder,
  },
}));
