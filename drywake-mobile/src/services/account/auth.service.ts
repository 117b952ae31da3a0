import type { CodeRequest, Login } from 'drywake-core';
import type { Stores } from '../../stores';
import type { AccountApi, RaceChannel, RaceWatcher, Server } from '../../types/api';
import type { Platform } from '../../types/platform';
import { NEEDS_ACCOUNT, Refusal, statusOf } from '../../utils/errors';

/** Holds the token. Nothing else in the app sees it. */
export class AuthService {
  private token: string | null = null;

  constructor(
    private readonly platform: Pick<Platform, 'server' | 'secret' | 'report'>,
    private readonly stores: Stores,
  ) {}

  get server(): Server {
    if (!this.platform.server) throw new Refusal('No server is configured in this build');
    return this.platform.server;
  }

  /** The secret names its user, so that a kill during sign-in cannot pair it with another's rows. */
  async restore(): Promise<void> {
    const secret = await this.platform.secret.read().catch(() => null);
    const [userId, token] = secret?.split(' ') ?? [];
    if (!token || userId !== this.stores.account.getState().profile?.userId) return;
    this.token = token;
    this.stores.status.setState({ userId });
  }

  async requestCode(request: CodeRequest): Promise<void> {
    await this.server.api.requestCode(request);
  }

  async signIn(login: Login): Promise<void> {
    const { token, profile } = await this.server.api.login(login);
    await this.platform.secret.write(`${profile.userId} ${token}`);
    this.token = token;
    this.stores.account.setState(({ deletion }) => ({
      profile,
      email: login.email,
      deletion: deletion?.state === 'deleted' ? deletion : null,
    }));
    this.stores.status.setState({ userId: profile.userId, signInExpired: false });
  }

  async signOut(): Promise<void> {
    if (this.token)
      this.server.api
        .as(this.token)
        .logout()
        .catch(() => undefined);
    await this.forgetToken(false);
  }

  /** Calls the server as the signed-in paddler. A reply that outlives their token is refused. */
  async call<T>(request: (api: AccountApi) => Promise<T>): Promise<T> {
    const { token } = this;
    if (!token || !this.stores.status.getState().online) throw new Refusal(NEEDS_ACCOUNT);
    const reply = await request(this.server.api.as(token)).catch(async (error: unknown) => {
      if (statusOf(error) === 401 && this.token === token) await this.noteRevoked();
      throw this.token === token ? error : new Refusal(NEEDS_ACCOUNT);
    });
    if (this.token !== token) throw new Refusal(NEEDS_ACCOUNT);
    return reply;
  }

  watchRace(code: string, watcher: RaceWatcher): RaceChannel | null {
    return this.token ? this.server.raceSocket(this.token, code, watcher) : null;
  }

  /** The server no longer knows the token. After a request for deletion, that is its confirmation. */
  noteRevoked(): Promise<void> {
    const { deletion } = this.stores.account.getState();
    const deleted = deletion?.state === 'unconfirmed';
    if (deleted) this.stores.account.setState({ deletion: { ...deletion, state: 'deleted' } });
    return this.forgetToken(!deleted);
  }

  private async forgetToken(signInExpired: boolean): Promise<void> {
    this.token = null;
    this.stores.account.setState({ email: null, unsent: null });
    this.stores.status.setState({ userId: null, signInExpired, attaching: new Set() });
    await this.platform.secret
      .write(null)
      .catch(() => this.platform.report({ code: 'token-not-erased' }));
  }
}
