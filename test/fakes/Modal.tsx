import {createElement, useEffect, useEffectEvent} from 'react';

/** Replaces React Native's Modal mock, which never calls `onDismiss` as iOS does. */
const Modal = ({visible = true, ...props}) => {
  const notifyDismissed = useEffectEvent(() => props.onDismiss?.());

  useEffect(() => {
    if (!visible) {
      notifyDismissed();
    }
  }, [visible]);

  return visible ? createElement('Modal', {visible, ...props}) : null;
};

export default Modal;
