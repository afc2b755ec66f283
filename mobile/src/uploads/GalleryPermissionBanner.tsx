import { useTranslation } from 'react-i18next';
import { Banner, type BannerProps } from '../components/Banner';
import { useServices } from '../services/services';

export function GalleryPermissionBanner({ style }: Pick<BannerProps, 'style'>) {
  const { t } = useTranslation(['uploads', 'common']);
  const { openSystemSettings } = useServices();
  return (
    <Banner
      tone="warning"
      icon="images-outline"
      message={t('permissionDenied')}
      action={{ label: t('common:openSettings'), onPress: openSystemSettings }}
      style={style}
    />
  );
}
