import { useTranslation } from 'react-i18next';
import { spacing } from '../../theme';
import { GalleryPermissionBanner } from '../../uploads/GalleryPermissionBanner';
import { TransferCard } from './TransferCard';
import type { PhotoDownload } from './usePhotoDownload';

export function DownloadStatus({
  progress,
  isPermissionDenied,
}: Pick<PhotoDownload, 'progress' | 'isPermissionDenied'>) {
  const { t } = useTranslation('albums');
  if (!progress) {
    return isPermissionDenied && <GalleryPermissionBanner style={{ margin: spacing.sm }} />;
  }
  const { finishedCount, totalCount, cancel } = progress;
  return (
    <TransferCard
      label={t('download.progress', { number: finishedCount + 1, total: totalCount })}
      progress={finishedCount / totalCount}
      onCancel={cancel}
    />
  );
}
