import { useSyncClient } from '@alcove/shared/react/syncHooks';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showNotice } from '../device/noticeStore';
import { useDeliveries } from './cache/mediaCacheHooks';
import { useFrameStore } from './frameStore';
import { getSlideDelivery, type Slide } from './slides';
import { reportVideoFields } from './videoReports';

/** Reports each video's delivery, and announces and shows a new one once someone can see it. */
export function useVideoArrivals(assignedSlides: Slide[], isSlideshowRunning: boolean): void {
  const { t } = useTranslation('frame');
  const client = useSyncClient();
  const deliveries = useDeliveries();
  const slides = useFrameStore((state) => state.slides);
  const arrivedIds = useRef(new Set<string>());
  const unannouncedVideo = useRef<{ id: string; uploadedBy: string }>(null);

  useEffect(() => {
    for (const slide of assignedSlides) {
      const delivery = getSlideDelivery(slide, deliveries);
      if (slide.kind !== 'video' || !delivery) continue;
      const isNew = slide.video.delivery === 'pending' && !arrivedIds.current.has(slide.id);
      if (isNew) unannouncedVideo.current = slide.video;
      arrivedIds.current.add(slide.id);
      reportVideoFields(client, slide.id, { delivery });
    }
  }, [client, assignedSlides, deliveries]);

  useEffect(() => {
    const video = unannouncedVideo.current;
    const slideIndex = slides.findIndex(({ id }) => id === video?.id);
    if (!video || slideIndex === -1 || !isSlideshowRunning) return;
    unannouncedVideo.current = null;
    const sender = client.copy.get('member', video.uploadedBy);
    showNotice(sender ? t('newVideoFrom', { name: sender.displayName }) : t('newVideo'));
    useFrameStore.setState({ slideIndex });
  }, [client, slides, isSlideshowRunning, t]);
}
