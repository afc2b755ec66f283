import {
  CALENDAR_REQUEST_TIMEOUT_MS,
  connectCalendarEndpoint,
  isOAuthProvider,
  listCalendarConnectionsEndpoint,
  type CalendarProvider,
  type OAuthProvider,
} from '@alcove/shared/contract/calendarConnections';
import { ApiError } from '@alcove/shared/contract/errors';
import { useNavigation } from '@react-navigation/native';
import { useApi } from '../../api/ApiProvider';
import { useServices } from '../../services/services';
import { requestAuthorization } from './requestAuthorization';
import { useConnectionMutation } from './useConnectionMutation';

/** Starts a provider's sign-in: its consent page, or else the form for an address or password. */
export function useConnectProvider() {
  const api = useApi();
  const navigation = useNavigation();
  const { openAuthSession } = useServices();

  const { mutate, isPending, variables } = useConnectionMutation({
    async mutationFn(provider: OAuthProvider) {
      const request = (await api.call(listCalendarConnectionsEndpoint)).oauthRequests[provider];
      if (!request) {
        throw new ApiError(422, 'calendar_provider_not_configured', `${provider} has no client`);
      }
      const authorization = await requestAuthorization(request, openAuthSession);
      if (!authorization) return undefined;
      const body = { account: { provider, ...authorization } };
      return api.call(connectCalendarEndpoint, { body, timeoutMs: CALENDAR_REQUEST_TIMEOUT_MS });
    },
  });

  function openConnection(connection: { id: string } | undefined) {
    if (connection) navigation.navigate('CalendarConnection', { connectionId: connection.id });
  }

  function connectProvider(provider: CalendarProvider, connectionId?: string) {
    if (isPending) return;
    if (isOAuthProvider(provider)) mutate(provider, { onSuccess: openConnection });
    else navigation.navigate('CalendarLogin', { provider, connectionId });
  }

  return { connectProvider, pendingProvider: isPending ? variables : undefined };
}
