import {ConfirmHost} from './ConfirmHost';
import {ToastHost} from './ToastHost';

/** Rendered at the root, and inside every Modal because a Modal covers the root. */
export const Overlays = () => (
  <>
    <ConfirmHost />
    <ToastHost />
  </>
);
