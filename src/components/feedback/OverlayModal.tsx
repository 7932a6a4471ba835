import {useEffect, useEffectEvent, type RefObject} from 'react';
import {
  AccessibilityInfo,
  Modal,
  Platform,
  StyleSheet,
  View,
  type ModalProps,
  type Text,
} from 'react-native';
import {BrowserModal} from './BrowserModal';

interface OverlayModalProps extends ModalProps {
  visible: boolean;
  /** The heading that takes the screen reader's focus on a phone. */
  titleRef?: RefObject<Text | null>;
  onRequestClose: () => void;
  /** Called after `visible` became false, once the Modal is off the screen. */
  onDismiss?: () => void;
}

/**
 * A transparent, edge-to-edge Modal. iOS dismisses one asynchronously, and
 * loses a modal or picker that opens or closes before `onDismiss`.
 */
export const OverlayModal = ({
  titleRef,
  onDismiss,
  children,
  ...props
}: OverlayModalProps) => {
  const isIos = Platform.OS === 'ios';
  const notifyDismissed = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (!props.visible && !isIos) {
      notifyDismissed();
    }
  }, [props.visible, isIos]);

  const focusTitle = () => {
    if (titleRef?.current) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  };

  if (!props.visible && !isIos) {
    return null;
  }
  return Platform.OS === 'web' ? (
    <BrowserModal transparent {...props}>
      {children}
    </BrowserModal>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={focusTitle}
      onDismiss={isIos ? onDismiss : undefined}
      {...props}>
      <View onAccessibilityEscape={props.onRequestClose} style={styles.content}>
        {children}
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({content: {flex: 1}});
