import type { ProfilePatch } from 'drywake-core';
import type { Stores } from '../../stores';
import type { SettingsState } from '../../stores/settingsStore';
import type { AuthService } from './auth.service';

/** The paddler's name, weight, units and maximum heart rate. All but the last follow the account. */
export class ProfileService {
  constructor(
    private readonly stores: Stores,
    private readonly auth: AuthService,
  ) {}

  /** Takes effect at once, signed in or not. What really changed is sent when it can be. */
  update({ displayName, ...settings }: Partial<SettingsState & { displayName: string }>): void {
    const { profile, unsent } = this.stores.account.getState();
    const before: ProfilePatch = { ...profile, ...unsent, ...this.stores.settings.getState() };
    const after: ProfilePatch = { displayName, weightKg: settings.weightKg, units: settings.units };
    const changed = Object.entries(after).filter(
      ([name, value]) => value !== undefined && value !== before[name as keyof ProfilePatch],
    );
    this.stores.settings.setState(settings);
    if (changed.length > 0)
      this.stores.account.setState({ unsent: { ...unsent, ...Object.fromEntries(changed) } });
  }

  async exchange(): Promise<void> {
    const { account, settings } = this.stores;
    const { unsent } = account.getState();
    const profile = await this.auth.call((api) =>
      unsent ? api.updateProfile(unsent) : api.profile(),
    );
    if (account.getState().unsent !== unsent) return;
    account.setState({ profile, unsent: null });
    settings.setState({ weightKg: profile.weightKg, units: profile.units });
  }
}
