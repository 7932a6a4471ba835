import {useCallback, useState} from 'react';

/** Returns the props to spread on a sheet, and the function that opens it. */
export const useSheet = () => {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback(() => setIsOpen(true), []);
  const onClose = useCallback(() => setIsOpen(false), []);
  return [{isOpen, onClose}, openSheet] as const;
};
