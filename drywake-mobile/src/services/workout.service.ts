import {
  type Page,
  type Tombstone,
  type Workout,
  type WorkoutContent,
  workoutNameField,
  workoutSchema,
} from 'drywake-core';
import type { Stores } from '../stores';
import type { StoredRow } from '../stores/rowStore';
import type { AccountApi } from '../types/api';
import { Collection } from './storage/collection';
import type { Vault } from './storage/vault';
import { OwnedRows } from './sync/ownedRows';
import type { ServerClock } from './sync/serverClock';

export class WorkoutService extends OwnedRows<Workout> {
  constructor(
    stores: Stores,
    serverClock: ServerClock,
    vault: Vault,
    private readonly newId: () => string,
  ) {
    super(new Collection('workouts', workoutSchema, stores.workouts, vault), stores, serverClock);
  }

  /** A workout that was deleted elsewhere while it was being edited is saved as a new one. */
  save(id: string | null, content: WorkoutContent): Promise<void> {
    if (id && this.find(id)) return this.edit(id, content);
    const { userId } = this.stores.status.getState();
    const now = this.serverClock.stamp();
    return this.add({
      ...content,
      id: this.newId(),
      userId,
      createdAt: now,
      updatedAt: now,
      deleted: false,
    });
  }

  duplicate({ name, items }: Workout): Promise<void> {
    return this.save(null, {
      name: workoutNameField.safeParse(`${name} copy`).data ?? name,
      items,
    });
  }

  push(api: AccountApi, { item }: StoredRow<Workout>): Promise<Workout | Tombstone> {
    return api.pushWorkout(item);
  }

  pull(api: AccountApi, since: string | undefined): Promise<Page<Workout>> {
    return api.pullWorkouts(since);
  }
}
