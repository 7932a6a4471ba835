import type {ReactNode, Ref} from 'react';
import {Platform, TextInput, View, type TextInputProps} from 'react-native';
import {createStyles, fonts, sizes, spacing, useTheme} from '../../theme';

interface PillInputProps extends TextInputProps {
  /** Also the placeholder. */
  label: string;
  /** A button at the trailing edge of the pill. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The rounded input beside a send button. It grows with its text. */
export const PillInput = ({label, trailing, ...inputProps}: PillInputProps) => {
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  return (
    <View style={styles.pill}>
      <TextInput
        multiline
        // A browser starts with two lines; on a phone the value would cap the height.
        numberOfLines={Platform.OS === 'web' ? 1 : undefined}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.brand}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        {...inputProps}
        style={styles.input}
      />
      {trailing}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    lineHeight: 20,
    color: colors.text,
  },
}));
