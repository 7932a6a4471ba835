import type {PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';
import {ThemeContext, themes} from '.';
import {useAppSelector} from '../store/hooks';

export const ThemeProvider = ({children}: PropsWithChildren) => {
  const preference = useAppSelector(state => state.preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
};
