import {useEffect, useState, type PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';
import {ThemeContext, themes} from '.';
import {usePlatform} from '../services/context';
import {useAppSelector} from '../store/hooks';
import {BrowserFontScaleContext} from './fontScale';

const useBrowserFontScale = (): number => {
  const {browserFontScale} = usePlatform().device;
  const [scale, setScale] = useState(() => browserFontScale?.getScale() ?? 1);
  useEffect(() => browserFontScale?.onChange(setScale), [browserFontScale]);
  return scale;
};

export const ThemeProvider = ({children}: PropsWithChildren) => {
  const preference = useAppSelector(state => state.preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={themes[scheme]}>
      <BrowserFontScaleContext value={useBrowserFontScale()}>
        {children}
      </BrowserFontScaleContext>
    </ThemeContext>
  );
};
