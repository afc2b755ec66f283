import { deletePhotoEndpoint } from '@alcove/shared/contract/photos';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useApi } from '../../api/ApiProvider';
import { showError } from '../../api/showError';
import { FormGroup } from '../../components/FormGroup';
import { IconButton } from '../../components/IconButton';
import { LabelledInput } from '../../components/LabelledInput';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useConfirm } from '../../hooks/useConfirm';
import { useEditorScreen } from '../../hooks/useEditorScreen';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { DownloadStatus } from './DownloadStatus';
import { PhotoStage } from './PhotoStage';
import { useCaptionDraft } from './useCaptionDraft';
import { usePhotoDownload } from './usePhotoDownload';
import { usePhotos } from './usePhotos';

/** The next page loads when fewer photos than this follow the open one. */
const PRELOAD_DISTANCE = 10;

export function PhotoEditorScreen({ navigation, route }: StackScreenProps<'PhotoEditor'>) {
  const { t } = useTranslation('albums');
  const { source, photoId } = route.params;
  const api = useApi();
  const confirm = useConfirm();
  const bottomInset = useBottomInset();
  const download = usePhotoDownload();
  const caption = useCaptionDraft(photoId);
  const { photos = [], totalCount, loadNextPage } = usePhotos(source);
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];

  const closeEditor = useEditorScreen({
    title: photo
      ? t('photos.position', { number: index + 1, total: totalCount })
      : t('photos.deleted'),
    isDirty: caption.isDirty,
    onSave: saveAndClose,
  });
  const deletion = useMutation({
    mutationFn: () => api.call(deletePhotoEndpoint, { params: { id: photoId } }),
    onSuccess: closeEditor,
    onError: showError,
  });

  async function saveAndClose() {
    if (await caption.saveCaption()) closeEditor();
  }

  async function showAdjacentPhoto(offset: number) {
    if (index + PRELOAD_DISTANCE >= photos.length) loadNextPage();
    const adjacentId = photos[index + offset]?.id;
    if (adjacentId && (await caption.saveCaption())) navigation.setParams({ photoId: adjacentId });
  }

  async function deletePhoto() {
    const question = { title: t('photos.deleteTitle'), message: t('photos.deleteMessage') };
    if (await confirm(question)) deletion.mutate();
  }

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      <DownloadStatus {...download} />
      <PhotoStage photoId={photoId} caption={caption.text} onSwipe={showAdjacentPhoto} />
      <View style={[styles.controls, { paddingBottom: bottomInset + spacing.sm }]}>
        <FormGroup>
          <LabelledInput
            label={t('photos.caption')}
            placeholder={t('photos.captionPlaceholder')}
            enterKeyHint="done"
            value={caption.text}
            errorMessage={caption.errorMessage}
            onChangeText={caption.setText}
            onSubmitEditing={caption.saveCaption}
          />
        </FormGroup>
        <View style={styles.toolbar}>
          <IconButton
            icon="chevron-back"
            label={t('photos.previous')}
            disabled={index <= 0}
            onPress={() => showAdjacentPhoto(-1)}
          />
          <IconButton
            icon="download-outline"
            label={t('download.one')}
            disabled={!photo || download.isDownloading}
            onPress={() => photo && download.startDownload(() => [photo])}
          />
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('photos.delete')}
            disabled={!photo || deletion.isPending}
            onPress={deletePhoto}
          />
          <IconButton
            icon="chevron-forward"
            label={t('photos.next')}
            disabled={index + 1 >= totalCount}
            onPress={() => showAdjacentPhoto(1)}
          />
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { gap: spacing.sm, padding: spacing.md },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between' },
});
