import { AuthService } from './services/account/auth.service';
import { DeletionService } from './services/account/deletion.service';
import { ProfileService } from './services/account/profile.service';
import { LayoutService } from './services/layout.service';
import { LinkService } from './services/link/link.service';
import { ScanService } from './services/link/scan.service';
import { LogbookService } from './services/logbook.service';
import { RaceService } from './services/race.service';
import { Journal } from './services/recorder/journal';
import { RecorderService } from './services/recorder/recorder.service';
import { SeriesShelf } from './services/storage/seriesShelf';
import { Vault } from './services/storage/vault';
import { Replica } from './services/sync/replica';
import { ServerClock } from './services/sync/serverClock';
import { SyncService } from './services/sync/sync.service';
import { WorkoutService } from './services/workout.service';
import { createStores, type Stores } from './stores';
import { accountSchema } from './stores/accountStore';
import { devicesSchema } from './stores/deviceStore';
import { layoutsSchema } from './stores/layoutStore';
import { type Scene, sceneOf } from './stores/sceneStore';
import { settingsSchema } from './stores/settingsStore';
import { syncSchema } from './stores/syncStore';
import type { Platform } from './types/platform';

export interface App {
  platform: Platform;
  stores: Stores;
  auth: AuthService;
  deletion: DeletionService;
  layouts: LayoutService;
  link: LinkService;
  logbook: LogbookService;
  profile: ProfileService;
  race: RaceService;
  recorder: RecorderService;
  scan: ScanService;
  sync: SyncService;
  workouts: WorkoutService;
}

/** Builds the stores and the services, once and outside React, and sets them going. */
export function createApp(platform: Platform): App {
  const { clock } = platform;
  const stores = createStores();
  const vault = new Vault(platform, stores.status);
  const shelf = new SeriesShelf(vault);
  const auth = new AuthService(platform, stores);
  const profile = new ProfileService(stores, auth);
  const serverClock = new ServerClock(clock, stores.account, auth);
  const logbook = new LogbookService(stores, serverClock, vault, shelf, auth);
  const workouts = new WorkoutService(stores, serverClock, vault, platform.newId);
  const sync = new SyncService(clock, stores, auth, profile, serverClock, [
    new Replica(workouts, platform, stores.sync, auth),
    new Replica(logbook, platform, stores.sync, auth),
  ]);
  const link = new LinkService(platform, stores);
  const recorder = new RecorderService(
    platform,
    stores,
    link,
    new Journal(vault, shelf, clock),
    logbook,
  );
  const app: App = {
    platform,
    stores,
    auth,
    deletion: new DeletionService(clock, stores, vault, auth, sync),
    layouts: new LayoutService(stores.layouts),
    link,
    logbook,
    profile,
    race: new RaceService(platform, stores, auth, serverClock, recorder),
    recorder,
    scan: new ScanService(platform, stores),
    sync,
    workouts,
  };
  followScene(app);
  void launch(app, vault);
  return app;
}

function followScene({ platform, stores: { live, race, scene } }: App): void {
  const update = (): void => scene.setState(sceneOf(live.getState().stage, race.getState().stage));
  live.subscribe(update);
  race.subscribe(update);

  const isAfloat = (shown: Scene): boolean => shown === 'live' || shown === 'lobby';
  scene.subscribe((now, before) => {
    if (isAfloat(now) === isAfloat(before)) return;
    platform.stayAwake(isAfloat(now)).catch(() => platform.report({ code: 'stay-awake-failed' }));
  });
}

async function launch(
  { platform, stores, auth, link, recorder, sync }: App,
  vault: Vault,
): Promise<void> {
  platform.watchNetwork((online) => stores.status.setState({ online }));
  await Promise.all([
    vault.markFormat(),
    vault.keep('settings', stores.settings, settingsSchema),
    vault.keep('layouts', stores.layouts, layoutsSchema),
    vault.keep('devices', stores.devices, devicesSchema),
    vault.keep('sync', stores.sync, syncSchema),
    vault.keep('account', stores.account, accountSchema).then(() => auth.restore()),
  ]);
  await recorder.recover().catch(() => vault.noteDamage());
  link.start();
  sync.start();
  platform.onForeground(() => sync.wake());
  stores.status.setState({ ready: true });
}
