import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';
import { sizes } from '../theme';
import { useCloseScreenWhen } from './useCloseScreenWhen';
import { useConfirm } from './useConfirm';

interface EditorScreenOptions {
  title: string;
  isDirty: boolean;
  onSave: () => Promise<void>;
}

/**
 * Gives a modal editor its title and Save button, and asks before unsaved input is discarded.
 * Returns a function that closes the editor without asking, for use after saving or deleting.
 */
export function useEditorScreen({ title, isDirty, onSave }: EditorScreenOptions): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [isFinished, setIsFinished] = useState(false);
  const isSavingRef = useRef(false);

  useLayoutEffect(() => {
    function saveOnce() {
      if (isSavingRef.current || isFinished) return;
      isSavingRef.current = true;
      void onSave().finally(() => (isSavingRef.current = false));
    }
    navigation.setOptions({
      title,
      headerRight: () => (
        <IconButton
          icon="checkmark"
          iconSize={sizes.largeIcon}
          color="accent"
          label={t('save')}
          onPress={saveOnce}
        />
      ),
    });
  }, [navigation, title, isFinished, onSave, t]);

  usePreventRemove(isDirty && !isFinished, ({ data }) => {
    void confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
    }).then((shouldDiscard) => shouldDiscard && navigation.dispatch(data.action));
  });
  useCloseScreenWhen(isFinished);

  return () => setIsFinished(true);
}
