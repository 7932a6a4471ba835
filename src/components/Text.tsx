import type {Ref} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {fonts, typography, useTheme, type ColorName} from '../theme';
import {MAX_FONT_SCALE, useScaledTextStyle} from '../theme/fontScale';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fonts;
  align?: 'center' | 'right';
  ref?: Ref<NativeText>;
}

export const Text = ({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps) => {
  const {colors} = useTheme();
  const scaledStyle = useScaledTextStyle(
    [
      typography[variant],
      {color: colors[color], textAlign: align},
      weight && {fontFamily: fonts[weight]},
      style,
    ],
    props,
  );
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={scaledStyle}
    />
  );
};
