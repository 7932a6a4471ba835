import {useFontScale} from '../theme/fontScale';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** Whether text is so large that a row's controls need a line of their own. */
export const useHasLargeText = (): boolean =>
  useFontScale() > MAX_REGULAR_FONT_SCALE;
