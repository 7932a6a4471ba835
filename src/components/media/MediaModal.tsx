import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing, ThemeContext, themes} from '../../theme';
import {IconButton} from '../buttons/IconButton';
import {OverlayModal} from '../feedback/OverlayModal';
import {Overlays} from '../feedback/Overlays';
import {Row} from '../layout/Stack';
import {Text} from '../Text';

interface MediaModalProps {
  title: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The black full-screen frame of the viewer, camera and cropper, dark in both themes. */
export const MediaModal = ({
  title,
  actions,
  onClose,
  children,
}: MediaModalProps) => {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <OverlayModal
      visible
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <ThemeContext value={themes.dark}>
        {/* On Android a Modal is outside the app's gesture root. */}
        <GestureHandlerRootView
          style={[styles.frame, {paddingTop: top, paddingBottom: bottom}]}>
          <Row style={styles.header}>
            <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
            <Text
              role="heading"
              aria-live="polite"
              variant="heading"
              align="center"
              numberOfLines={1}
              style={styles.title}>
              {title}
            </Text>
            <Row style={styles.actions}>{actions}</Row>
          </Row>
          {children}
        </GestureHandlerRootView>
      </ThemeContext>
      <Overlays />
    </OverlayModal>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1, backgroundColor: themes.dark.colors.mediaBackdrop},
  header: {paddingHorizontal: spacing.sm, paddingVertical: 6},
  title: {flex: 1},
  actions: {minWidth: sizes.touchTarget},
});
