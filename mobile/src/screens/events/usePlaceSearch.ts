import { searchPlacesEndpoint } from '@alcove/shared/contract/places';
import { useHasFeature, useHousehold } from '@alcove/shared/react/syncHooks';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useApi } from '../../api/ApiProvider';

/** Each keystroke cancels the previous request, whose results stay until the new ones arrive. */
export function usePlaceSearch(text: string) {
  const api = useApi();
  const { homePlace, country } = useHousehold();
  const isIncluded = useHasFeature('weather');
  const query = isIncluded ? searchPlacesEndpoint.query.safeParse({ text }).data : undefined;
  return useQuery({
    // The server prefers towns near `homePlace` and in `country`.
    queryKey: ['places', query, homePlace, country],
    queryFn: query ? ({ signal }) => api.call(searchPlacesEndpoint, { query, signal }) : skipToken,
    placeholderData: query ? keepPreviousData : undefined,
    staleTime: Infinity,
    retry: false,
  });
}
