import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, type TextInputKeyPressEvent} from 'react-native';
import {PillInput} from '../../../components/inputs/PillInput';
import {useIsWideLayout} from '../../../hooks/useIsWideLayout';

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
  const isDesktop = useIsWideLayout() && Platform.OS === 'web';

  const submitOnEnter = (event: TextInputKeyPressEvent) => {
    const press: {key: string; shiftKey?: boolean; isComposing?: boolean} =
      event.nativeEvent;
    if (press.key === 'Enter' && !press.shiftKey && !press.isComposing) {
      event.preventDefault();
      onSubmit();
    }
  };

  return (
    <PillInput
      label={t('composer.placeholder')}
      aria-disabled={isDisabled}
      editable={!isDisabled}
      value={text}
      onChangeText={onChangeText}
      onKeyPress={isDesktop ? submitOnEnter : undefined}
      trailing={children}
    />
  );
};
