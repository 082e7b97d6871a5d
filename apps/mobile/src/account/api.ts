import type { Session } from '@books/ledger';
import { ApiClient, createHttpTransport } from '@books/replica';
import { useSessionStore } from './account-store';

/** Without a configured address, the browser app calls the server that served it. */
export const transport = createHttpTransport(process.env.EXPO_PUBLIC_API_URL ?? '');

let currentClient: ApiClient | undefined;

/** Returns the signed-in user's client. It is shared so that only one caller renews the session. */
export function getApiClient(): ApiClient {
  const { session } = useSessionStore.getState();
  if (!session) throw new Error('getApiClient requires a session');
  return (currentClient ??= createApiClient(session));
}

export function replaceSession(session: Session | undefined): void {
  currentClient = undefined;
  useSessionStore.setState({ session });
}

function createApiClient(session: Session): ApiClient {
  const client: ApiClient = new ApiClient({
    transport,
    session,
    getTime: Date.now,
    async saveSession(renewed) {
      // A renewal that completes after sign-out must not sign the user back in.
      if (client === currentClient) useSessionStore.setState({ session: renewed });
    },
  });
  return client;
}
