import {useWindowDimensions} from 'react-native';
import {sizes} from '../theme';

export const useIsWideLayout = (): boolean =>
  useWindowDimensions().width >= sizes.wideBreakpoint;
