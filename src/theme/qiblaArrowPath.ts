/** An arrow that points up, in a view box of 100 × 100. The app and the widgets share it. */
export const QIBLA_ARROW_PATH = 'M50 2L80 88L50 70L20 88Z';
