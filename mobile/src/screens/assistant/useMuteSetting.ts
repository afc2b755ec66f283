import { useQuery, useQueryClient } from '@tanstack/react-query';
import { showError } from '../../api/showError';
import { useServices } from '../../services/services';

const STORAGE_KEY = 'assistant.isMuted';
const QUERY_KEY = [STORAGE_KEY];

/** Whether replies to spoken requests stay silent. The choice is kept on this phone. */
export function useMuteSetting() {
  const { keyValueStorage } = useServices();
  const queryClient = useQueryClient();
  const { data: isMuted = false } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await keyValueStorage.getItem(STORAGE_KEY)) === 'true',
    staleTime: Infinity,
  });

  function toggleMute(): void {
    queryClient.setQueryData(QUERY_KEY, !isMuted);
    keyValueStorage.setItem(STORAGE_KEY, String(!isMuted)).catch(showError);
  }

  /** Reads the current value from code that outlives a render. */
  const checkIsMuted = () => queryClient.getQueryData(QUERY_KEY) === true;
  return { isMuted, toggleMute, checkIsMuted };
}
