import { randomUUID } from 'node:crypto';
import { expandSteps, workoutSchema } from 'drywake-core';
import type { Api } from 'drywake-mobile/types/api';
import { DATABASE_URL, query } from './databases.ts';
import { signIn } from './localApi.ts';
import type { MailCatcher } from './mailCatcher.ts';
import { sampleSession } from './sampleSession.ts';
import { TEST_ADDRESS } from './testLogin.ts';

const SESSIONS = 14;
const HOURS_APART = 49;

/** Gives the test account a workout and four weeks of sessions, unless it exists already. */
export async function seedTestAccount(api: Api, mail: MailCatcher): Promise<void> {
  if ((await query(DATABASE_URL, `select 1 from users where email = '${TEST_ADDRESS}'`)).length > 0)
    return;
  const account = api.as((await signIn(api, mail, TEST_ADDRESS)).token);
  await account.updateProfile({ displayName: 'Test paddler' });

  const now = new Date().toISOString();
  const steps = [
    { kind: 'work', target: 'distance', value: 500, paceTargetS500: 155 },
    { kind: 'rest', target: 'time', value: 60 },
  ];
  const workout = workoutSchema.parse({
    id: randomUUID(),
    name: '5×500m / 1min rest',
    items: [{ repeats: 5, steps }],
    createdAt: now,
    updatedAt: now,
  });
  await account.pushWorkout(workout);

  for (let back = 1; back <= SESSIONS; back++) {
    const startMs = Date.now() - back * HOURS_APART * 3_600_000;
    const outing =
      back % 3 === 2
        ? {
            strokes: Infinity,
            speedMps: 3.24,
            rateSpm: 102,
            workout: { ...workout, steps: expandSteps(workout.items) },
          }
        : { strokes: 1500 + ((back * 730) % 2400), speedMps: 2.95 - back / 100, rateSpm: 83 };
    await account.pushSession(sampleSession({ ...outing, startMs }));
  }
}
