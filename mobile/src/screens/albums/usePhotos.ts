import {
  countPhotos,
  fetchPhotoPage,
  getPhotosVersion,
  selectAlbums,
  type PhotoSource,
} from '@alcove/shared/photos/photoSources';
import { useRecords } from '@alcove/shared/react/syncHooks';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useApi } from '../../api/ApiProvider';

/** Loads the photos of `source` page by page, and again whenever its albums report a change. */
export function usePhotos(source: PhotoSource) {
  const api = useApi();
  const albums = selectAlbums(useRecords('album'), source);
  const totalCount = countPhotos(albums);
  const version = getPhotosVersion(albums);
  const { data, dataUpdatedAt, error, hasNextPage, isFetchNextPageError, fetchNextPage, refetch } =
    useInfiniteQuery({
      // `version` is not in the key, which would drop the loaded pages and the scroll position.
      queryKey: ['photos', source],
      queryFn: async ({ pageParam }) => ({
        ...(await fetchPhotoPage(api, source, { cursor: pageParam })),
        version,
      }),
      initialPageParam: undefined as number | undefined,
      getNextPageParam: ({ nextCursor }) => nextCursor,
      enabled: totalCount > 0,
      staleTime: Infinity,
      refetchOnReconnect: 'always',
    });

  const isOutdated = totalCount > 0 && data !== undefined && data.pages[0]?.version !== version;
  useEffect(() => {
    if (isOutdated) void refetch({ cancelRefetch: false });
  }, [isOutdated, dataUpdatedAt, version, refetch]);

  const photos = useMemo(
    () => (totalCount > 0 ? data?.pages.flatMap((page) => page.photos) : []),
    [data, totalCount],
  );
  return {
    /** Undefined until the first page has loaded. */
    photos,
    totalCount,
    error,
    retryLoading: () => void (isFetchNextPageError ? fetchNextPage() : refetch()),
    loadNextPage: () => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
