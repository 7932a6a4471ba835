import type {Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {createStyles, fonts, useTheme} from '../../theme';
import {MAX_FONT_SCALE, useScaledTextStyle} from '../../theme/fontScale';

/** A bare TextInput with the app's typeface, colours and font scale. */
export const ThemedTextInput = ({
  style,
  ...props
}: TextInputProps & {ref?: Ref<TextInput>}) => {
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  const scaledStyle = useScaledTextStyle([styles.input, style], props);
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.brand}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={scaledStyle}
    />
  );
};

const useStyles = createStyles(({colors}) => ({
  input: {fontSize: 16, fontFamily: fonts.regular, color: colors.text},
}));
