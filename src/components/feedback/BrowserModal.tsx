import {useLayoutEffect, useState} from 'react';
import {Modal, type ModalProps} from 'react-native';

/** The `setIsCovered` of each mounted modal, topmost last. */
const modalStack: ((isCovered: boolean) => void)[] = [];

const updateCoveredStates = () =>
  modalStack.forEach((setIsCovered, index) =>
    setIsCovered(index < modalStack.length - 1),
  );

/** Hides itself from screen readers while another modal covers it, as a phone does. */
export const BrowserModal = (props: ModalProps) => {
  const [isCovered, setIsCovered] = useState(false);

  useLayoutEffect(() => {
    modalStack.push(setIsCovered);
    updateCoveredStates();
    return () => {
      modalStack.splice(modalStack.indexOf(setIsCovered), 1);
      updateCoveredStates();
    };
  }, []);

  // react-native-web neither traps focus nor handles Escape during an animation.
  return <Modal {...props} animationType="none" aria-hidden={isCovered} />;
};
