import { photoCaptionResource } from '@alcove/shared/contract/photos';
import { buildCaptionChanges } from '@alcove/shared/photos/captions';
import { useRecord } from '@alcove/shared/react/syncHooks';
import { useState } from 'react';
import { describeError } from '../../api/describeError';
import { useSubmitChanges } from '../../hooks/useSubmitChanges';

/** Holds typed text until it is saved. Until then, and afterwards, it follows the stored caption. */
export function useCaptionDraft(photoId: string) {
  const storedText = useRecord('photoCaption', photoId)?.text ?? '';
  const submitChanges = useSubmitChanges();
  const [draft, setDraft] = useState<string>();
  const text = draft ?? storedText;
  const { error } = photoCaptionResource.fields.safeParse({ text });
  const isDirty = text !== storedText;

  /** Resolves to false when the text is invalid or could not be stored. */
  async function saveCaption(): Promise<boolean> {
    if (error) return false;
    if (isDirty && !(await submitChanges(buildCaptionChanges(photoId, text)))) return false;
    setDraft(undefined);
    return true;
  }

  return {
    text,
    setText: setDraft,
    isDirty,
    errorMessage: error && describeError(error),
    saveCaption,
  };
}
