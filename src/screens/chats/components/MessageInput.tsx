import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Platform,
  TextInput,
  View,
  type TextInputKeyPressEvent,
} from 'react-native';
import {useIsWideLayout} from '../../../hooks/useIsWideLayout';
import {createStyles, fonts, sizes, spacing, useTheme} from '../../../theme';

const IS_BROWSER = Platform.OS === 'web';

interface MessageInputProps {
  text: string;
  isDisabled: boolean;
  onChangeText: (text: string) => void;
  /** Called on Enter in a desktop browser, where Shift+Enter breaks the line. */
  onSubmit: () => void;
  /** A button at the trailing edge of the pill. */
  children: ReactNode;
}

export const MessageInput = ({
  text,
  isDisabled,
  onChangeText,
  onSubmit,
  children,
}: MessageInputProps) => {
  const {t} = useTranslation('chats');
  const styles = useStyles();
  const {colors} = useTheme();
  const isDesktop = useIsWideLayout() && IS_BROWSER;

  const submitOnEnter = (event: TextInputKeyPressEvent) => {
    const press: {key: string; shiftKey?: boolean; isComposing?: boolean} =
      event.nativeEvent;
    if (press.key === 'Enter' && !press.shiftKey && !press.isComposing) {
      event.preventDefault();
      onSubmit();
    }
  };

  return (
    <View style={styles.pill}>
      <TextInput
        multiline
        numberOfLines={IS_BROWSER ? 1 : undefined}
        aria-label={t('composer.placeholder')}
        aria-disabled={isDisabled}
        placeholder={t('composer.placeholder')}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.brand}
        maxFontSizeMultiplier={2}
        editable={!isDisabled}
        value={text}
        onChangeText={onChangeText}
        onKeyPress={isDesktop ? submitOnEnter : undefined}
        style={styles.input}
      />
      {children}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginRight: spacing.sm,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingLeft: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    lineHeight: 20,
    color: colors.text,
  },
}));
