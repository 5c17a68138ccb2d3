import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

/** Shows dialogs and toasts. Mount it once, at the root. */
export function OverlayHost() {
  return (
    <>
      <DialogHost />
      <ToastHost />
    </>
  );
}
