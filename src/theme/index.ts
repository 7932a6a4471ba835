import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {themes, type Theme} from './tokens';

export * from './tokens';

export const ThemeContext = createContext<Theme>(themes.light);

export const useTheme = (): Theme => useContext(ThemeContext);

/** Creates one style sheet per scheme and a hook that returns the current one. */
export const createStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): (() => Styles) => {
  const sheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  const useStyles = () => sheets[useTheme().scheme];
  return useStyles;
};
