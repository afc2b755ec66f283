import type { MediaKind } from '@alcove/shared/contract/media';
import { useMutation } from '@tanstack/react-query';
import { showError } from '../api/showError';
import type { PickedFile } from '../services/gallery';
import { useServices } from '../services/services';

/** `isPicking` lasts until `onPicked` resolves, since fetching and copying large files is slow. */
export function useGalleryPicker(kind: MediaKind, onPicked: (files: PickedFile[]) => unknown) {
  const { gallery } = useServices();
  const { mutate, data, isPending } = useMutation({
    async mutationFn() {
      const result = await gallery.pickFiles(kind);
      if (result !== 'denied' && result.length > 0) await onPicked(result);
      return result;
    },
    onError: showError,
  });
  return { pickFiles: () => mutate(), isPicking: isPending, isPermissionDenied: data === 'denied' };
}
