import { MEGABYTE } from '@alcove/shared/contract/limits';
import { useSyncStatus } from '@alcove/shared/react/syncHooks';
import { useTranslation } from 'react-i18next';
import { showError } from '../../api/showError';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { describeFailure } from '../../uploads/describeFailure';
import type { Upload } from '../../uploads/upload';
import { useUploadQueue } from '../../uploads/UploadProvider';
import { LocalPoster } from './LocalPoster';
import { VideoCard, type CardState } from './VideoCard';

function useUploadState({ status, progress, failure }: Upload): CardState {
  const { t } = useTranslation('videos');
  const isOffline = useSyncStatus((syncStatus) => syncStatus.isOffline);
  if (failure) return { icon: 'alert-circle', color: 'danger', text: describeFailure(failure) };
  if (status === 'uploading') {
    const text = t('states.uploading', { percent: Math.floor(progress * 100) });
    return { icon: 'arrow-up-circle', color: 'accent', text };
  }
  const text = t(isOffline ? 'states.waitingForNetwork' : 'states.waiting');
  return { icon: 'time-outline', color: 'secondary', text };
}

export function UploadItem({ upload }: { upload: Upload }) {
  const { t } = useTranslation(['videos', 'common']);
  const queue = useUploadQueue();
  const state = useUploadState(upload);
  const { id, name, sizeBytes, durationSec, progress, failure } = upload;
  const cancel = () => void queue.cancel(id).catch(showError);
  const retry = () => void queue.retry(id).catch(showError);

  return (
    <VideoCard
      title={name}
      detail={t('megabytes', { megabytes: Math.ceil((10 * sizeBytes) / MEGABYTE) / 10 })}
      durationSec={durationSec}
      state={state}
      poster={<LocalPoster mediaId={id} isQueued />}
      removal={{ icon: 'close', label: t('cancelUpload', { name }), onPress: cancel }}
    >
      {failure ? (
        <Button variant="secondary" icon="refresh" label={t('common:retry')} onPress={retry} />
      ) : (
        <ProgressBar label={t('uploadProgress', { name })} progress={progress} />
      )}
    </VideoCard>
  );
}
