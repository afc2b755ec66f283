import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';
import { useApi } from '../api/ApiProvider';

interface MediaImageProps extends Omit<ImageProps, 'source'> {
  /** A media address, relative to the server. */
  path: string;
}

/** An image from the household's media, requested with the session's token. */
export function MediaImage({ path, ...props }: MediaImageProps) {
  const { baseUrl, token } = useApi();
  const source = useMemo(
    () => ({ uri: baseUrl + path, headers: { Authorization: `Bearer ${token}` } }),
    [baseUrl, path, token],
  );
  return <Image source={source} recyclingKey={path} accessibilityLabel="" {...props} />;
}
