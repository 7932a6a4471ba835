import {useWindowDimensions} from 'react-native';
import {useFontScale} from '../theme/fontScale';

const MIN_REGULAR_WIDTH = 360;

/** Whether a narrow window or large text leaves too little room for a line. */
export const useIsCompactLayout = (): boolean =>
  useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
