import type { Clock } from 'drywake-core';
import type { Stores } from '../../stores';
import { initialSettings } from '../../stores/settingsStore';
import { NEEDS_ACCOUNT, Refusal } from '../../utils/errors';
import type { Vault } from '../storage/vault';
import type { SyncService } from '../sync/sync.service';
import type { AuthService } from './auth.service';

export class DeletionService {
  constructor(
    private readonly clock: Clock,
    private readonly stores: Stores,
    private readonly vault: Vault,
    private readonly auth: AuthService,
    private readonly sync: SyncService,
  ) {}

  /** The request is noted before it is sent, so that after a lost reply a 401 reads as "deleted". */
  async request(): Promise<void> {
    const { account, status } = this.stores;
    const { userId: owner, online } = status.getState();
    if (!owner || !online) throw new Refusal(NEEDS_ACCOUNT);
    const note = (requestedAt: string): void =>
      account.setState({ deletion: { owner, requestedAt, state: 'unconfirmed' } });
    note(new Date(this.clock.wall()).toISOString());
    await this.vault.settled();
    try {
      const { deletionRequestedAt } = await this.auth.call((api) => api.requestDeletion());
      if (deletionRequestedAt) note(deletionRequestedAt);
      await this.auth.noteRevoked();
    } catch (error) {
      if (account.getState().deletion?.state !== 'deleted') throw error;
    }
  }

  /** Erases this phone's copies of the deleted account's rows, or keeps them without an owner. */
  async settleCopies(choice: 'erase' | 'keep'): Promise<void> {
    const { account, settings } = this.stores;
    const { deletion, profile } = account.getState();
    if (deletion?.state !== 'deleted') return;
    await this.sync.disown(deletion.owner, choice);
    const wasLastOwner = profile?.userId === deletion.owner;
    if (wasLastOwner && choice === 'erase') settings.setState(initialSettings);
    account.setState({
      deletion: { ...deletion, state: 'settled' },
      profile: wasLastOwner ? null : profile,
    });
  }
}
