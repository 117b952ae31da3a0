import type { Login } from 'drywake-core';
import { httpServer } from 'drywake-mobile/platform/httpServer';
import type { AccountApi } from 'drywake-mobile/types/api';
import { NEEDS_ACCOUNT, Refusal, statusOf } from 'drywake-mobile/utils/errors';
import { SIGNED_OUT, useAccount } from '../stores/accountStore';
import { NO_SESSIONS, useLogbook } from '../stores/logbookStore';

export const server = httpServer(location.origin);

function forget(deletedAt: string | null = null): void {
  useAccount.setState({ ...SIGNED_OUT, deletedAt });
  useLogbook.setState(NO_SESSIONS);
}

/** Calls the server as the signed-in paddler. A reply that outlives their sign-in is refused. */
export async function call<T>(request: (api: AccountApi) => Promise<T>): Promise<T> {
  const { grant } = useAccount.getState();
  const isCurrent = (): boolean => useAccount.getState().grant === grant;
  if (!grant) throw new Refusal(NEEDS_ACCOUNT);
  try {
    const reply = await request(server.api.as(grant.token));
    if (!isCurrent()) throw new Refusal(NEEDS_ACCOUNT);
    return reply;
  } catch (error) {
    if (statusOf(error) === 401 && isCurrent()) forget();
    throw error;
  }
}

export async function signIn(login: Login): Promise<void> {
  useAccount.setState({
    grant: await server.api.login(login),
    email: login.email,
    deletedAt: null,
  });
}

export function signOut(): void {
  call((api) => api.logout()).catch(() => undefined);
  forget();
}

export async function deleteAccount(): Promise<void> {
  forget((await call((api) => api.requestDeletion())).deletionRequestedAt);
}
