import type { Stores } from '../../stores';
import { statusOf } from '../../utils/errors';
import type { AuthService } from '../account/auth.service';

const REFUSED_FOR_GOOD = [400, 403, 404];

/** Sends the race results that the socket could not deliver. */
export async function sendLateResults(
  store: Stores['sync'],
  auth: AuthService,
  owner: string,
): Promise<void> {
  for (const result of store.getState().lateResults) {
    if (result.owner !== owner) continue;
    const { code, distanceM, tMs } = result;
    try {
      await auth.call((api) => api.sendLateResult(code, { distanceM, tMs }));
    } catch (error) {
      if (!REFUSED_FOR_GOOD.includes(statusOf(error) ?? 0)) throw error;
    }
    store.setState(({ lateResults }) => ({
      lateResults: lateResults.filter((each) => each !== result),
    }));
  }
}
