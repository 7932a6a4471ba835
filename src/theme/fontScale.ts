import {createContext, useContext} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  type StyleProp,
  type TextProps,
  type TextStyle,
} from 'react-native';

export const MAX_FONT_SCALE = 2;
const LARGE_FONT_SCALE = 1.3;

/** The browser's font size setting. Always 1 on a phone, which scales text itself. */
export const BrowserFontScaleContext = createContext(1);

/** The factor by which text is enlarged, on a phone or in a browser. */
export const useFontScale = (): number =>
  Math.min(
    useWindowDimensions().fontScale * useContext(BrowserFontScaleContext),
    MAX_FONT_SCALE,
  );

/** Whether text is enlarged enough for a grid to need fewer columns. */
export const useHasLargeText = (): boolean =>
  useFontScale() >= LARGE_FONT_SCALE;

/** Applies the browser's font scale to `style` by the rules of a phone. */
export const useScaledTextStyle = (
  style: StyleProp<TextStyle>,
  {
    allowFontScaling = true,
    maxFontSizeMultiplier,
  }: Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>,
): StyleProp<TextStyle> => {
  const scale = Math.min(
    useContext(BrowserFontScaleContext),
    maxFontSizeMultiplier ?? MAX_FONT_SCALE,
  );
  if (!allowFontScaling || scale === 1) {
    return style;
  }
  const {fontSize, lineHeight} = StyleSheet.flatten(style);
  return [
    style,
    {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    },
  ];
};
