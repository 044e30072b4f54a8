/** A word or an ayah marker on a page. A marker has the indices of its ayah's last word. */
export interface Token {
  kind: 'word' | 'marker';
  /** Unique in the Mushaf. */
  id: string;
  text: string;
  verseKey: string;
  /** Zero-based index among the words of the verse. */
  wordIndex: number;
  /** Zero-based index among the words of the page. */
  pageWordIndex: number;
  /** False in a surah that the user has not marked. */
  isMemorized: boolean;
}
