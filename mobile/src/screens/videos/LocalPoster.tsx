import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/services';

interface LocalPosterProps {
  mediaId: string;
  /** Without a queued file, only a thumbnail that was made during the upload can be shown. */
  isQueued?: boolean;
}

/** Shows a clip that this phone sends, until the server has made its poster. */
export function LocalPoster({ mediaId, isQueued = false }: LocalPosterProps) {
  const { uploadFiles } = useServices();
  const { data: source } = useQuery({
    queryKey: ['videoThumbnail', mediaId],
    queryFn: () => uploadFiles.createThumbnail(mediaId),
    enabled: isQueued,
    staleTime: 'static',
  });
  return source ? (
    <Image source={source} accessibilityLabel="" style={StyleSheet.absoluteFill} />
  ) : null;
}
