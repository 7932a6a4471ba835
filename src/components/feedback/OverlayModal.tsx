import {useEffect, useEffectEvent} from 'react';
import {Modal, Platform, type ModalProps} from 'react-native';

interface OverlayModalProps extends ModalProps {
  visible: boolean;
  /** Called after `visible` became false, once the Modal is off the screen. */
  onDismiss: () => void;
}

/**
 * A transparent, edge-to-edge Modal. iOS dismisses one asynchronously, and
 * loses a modal or picker that opens or closes before `onDismiss`.
 */
export const OverlayModal = ({onDismiss, ...props}: OverlayModalProps) => {
  const isIos = Platform.OS === 'ios';
  const notifyDismissed = useEffectEvent(onDismiss);

  useEffect(() => {
    if (!props.visible && !isIos) {
      notifyDismissed();
    }
  }, [props.visible, isIos]);

  return props.visible || isIos ? (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onDismiss={isIos ? onDismiss : undefined}
      {...props}
    />
  ) : null;
};
