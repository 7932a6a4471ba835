import {lazy, Suspense} from 'react';
import type {CropperProps} from '../../../src/services/media';

const CropDialog = lazy(async () => ({
  default: (await import('./CropDialog')).CropDialog,
}));

/** Loads the crop library on first use. */
export const Cropper = (props: CropperProps) => (
  <Suspense>
    <CropDialog {...props} />
  </Suspense>
);
