import type {ReactNode, Ref} from 'react';
import {
  Platform,
  View,
  type TextInput,
  type TextInputProps,
} from 'react-native';
import {createStyles, sizes, spacing} from '../../theme';
import {ThemedTextInput} from './ThemedTextInput';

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
  return (
    <View style={styles.pill}>
      <ThemedTextInput
        multiline
        // A browser starts with two lines; on a phone the value would cap the height.
        numberOfLines={Platform.OS === 'web' ? 1 : undefined}
        aria-label={label}
        placeholder={label}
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
    lineHeight: 20,
  },
}));
