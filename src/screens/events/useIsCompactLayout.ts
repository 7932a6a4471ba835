import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Whether a narrow window or large text leaves no room for a trailing label. */
export const useIsCompactLayout = (): boolean => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
};
