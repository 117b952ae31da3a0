import { ApiError } from 'drywake-mobile/utils/errors';
import { expect, test } from 'vitest';
import { Phone } from '../support/phone.ts';

const [FIRST, SECOND] = ['a@drywake.test', 'b@drywake.test'];
const ids = (phone) => phone.rows().map(({ item }) => item.id);

test('on a shared phone one account never sees, uploads or attaches another’s rows', async () => {
  const phone = await Phone.signedIn(FIRST);
  const synced = await phone.record(5000);
  await phone.setOnline(false);
  const pending = await phone.record(5000);
  phone.app.profile.update({ displayName: 'First', weightKg: 99 });
  await phone.app.auth.signOut();
  const ownerless = await phone.record(5000);
  expect(ids(phone)).toEqual([synced.id, pending.id, ownerless.id]);

  await phone.setOnline(true);
  await phone.signIn(SECOND);
  expect(phone.rows()).toMatchObject([{ state: 'local', item: { id: ownerless.id } }]);
  await expect(phone.app.logbook.load(pending.id)).rejects.toThrow('no longer in the logbook');
  await phone.app.logbook.remove(synced.id);
  await phone.through(phone.app.sync.attach());
  const stored = (email) => [...phone.server.users.get(email).sessions.keys()];
  expect([stored(FIRST), stored(SECOND)]).toEqual([[synced.id], [ownerless.id]]);
  expect(phone.server.users.get(SECOND).profile).toMatchObject({
    displayName: 'Paddler',
    weightKg: 75,
  });

  await phone.app.auth.signOut();
  await phone.signIn(FIRST);
  expect([ids(phone), stored(FIRST)]).toEqual(Array(2).fill([synced.id, pending.id]));
});

test('a reply to an earlier token is ignored', async () => {
  const phone = await Phone.signedIn(FIRST);
  let answer;
  phone.server.network = (name, serve) =>
    name === 'profile' && !answer
      ? new Promise((_, reject) => (answer = () => reject(new ApiError(name, 401))))
      : serve();
  phone.app.sync.wake();
  await phone.advance(0);
  await phone.app.auth.signOut();
  await phone.signIn(SECOND);
  answer();
  await phone.advance(1000);
  expect(phone.state('status').userId).toBe(phone.server.users.get(SECOND).profile.userId);
});

test('no network at launch is not a sign-out, and weight set signed out follows to the account', async () => {
  const phone = await Phone.signedIn(FIRST);
  await phone.app.auth.signOut();
  phone.app.profile.update({ weightKg: 68, units: 'imperial' });
  await phone.signIn(FIRST);
  phone.online = false;
  await phone.relaunch();
  const { profile } = phone.server.users.get(FIRST);
  expect(profile).toMatchObject({
    userId: phone.state('status').userId,
    weightKg: 68,
    units: 'imperial',
  });
});

test('without a server, sign-in says so', async () => {
  const phone = await Phone.launch();
  await expect(phone.app.auth.requestCode({ email: FIRST })).rejects.toThrow(
    'No server is configured',
  );
});

test.each([
  ['request', 'unconfirmed'],
  ['reply', 'deleted'],
])('a deletion whose %s is lost reads as %s', async (lost, state) => {
  const phone = await Phone.signedIn(FIRST);
  phone.server.network = async (name, serve) => {
    if (name !== 'requestDeletion') return serve();
    if (lost === 'reply') await serve();
    throw new ApiError(name, null);
  };
  await expect(phone.app.deletion.request()).rejects.toThrow('Could not reach');
  await phone.relaunch();
  expect(phone.state('account').deletion.state).toBe(state);
  expect(phone.state('status').userId === null).toBe(state === 'deleted');
});

test.each([
  ['erase', []],
  ['keep', [{ state: 'local', item: { userId: null } }]],
])('after deletion the paddler can %s this phone’s copies', async (choice, rows) => {
  const phone = await Phone.signedIn(FIRST);
  const { userId } = await phone.record(5000);
  await phone.app.sync.refresh();
  await phone.app.deletion.request();
  await phone.through(phone.app.deletion.settleCopies(choice));
  expect(phone.rows()).toMatchObject(rows);
  const entries = [...phone.storage.values];
  expect(entries.filter(([, value]) => value.includes(userId)).map(([key]) => key)).toEqual([
    'account',
  ]);
  expect(entries.some(([key]) => key.startsWith('series/'))).toBe(choice === 'keep');
});
