import { screen } from '@testing-library/react-native';
import { block, rest, work, workoutOf } from '../support/workouts.ts';
import { advanceTime, createSignedInPhone, pressButton, renderApp } from './renderApp.tsx';

let phone;

beforeEach(async () => {
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
  phone = await createSignedInPhone();
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

async function joinRace() {
  const startAt = new Date(phone.clock.wall() + 100_000).toISOString();
  const newRace = { title: 'Heat 1', kind: 'distance', value: 100, startAt };
  const { code } = await phone.app.auth.call((api) => api.createRace(newRace));
  await phone.app.race.join(code);
}

test.each([
  ['/', 'Train'],
  ['/workouts', 'Workouts'],
  ['/logbook', 'Logbook'],
  ['/profile', 'Profile'],
  ['/connect', 'Connect'],
  ['/opponent', 'Virtual opponent'],
  ['/workout/new', 'New workout'],
  ['/sign-in', 'Sign in'],
  ['/paddler', 'About you'],
  ['/layouts', 'Tile layouts'],
  ['/layouts/new', 'New layout'],
  ['/devices', 'Paired devices'],
  ['/devices/D7:00:00:00:1A:07', 'Edit device'],
  ['/privacy', 'Your data'],
  ['/race/join', 'Join a race'],
  ['/unknown-path', 'Page'],
])('%s renders', async (url, heading) => {
  await renderApp(phone, url);
  expect(screen.getByRole('heading', { name: heading })).toBeVisible();
});

test('/live renders the tiles', async () => {
  await phone.start();
  await renderApp(phone);
  await advanceTime(phone, 5000);
  expect(screen.getByTestId('value-pace')).toHaveTextContent('2:46.7');
});

test('/live renders the force chart', async () => {
  await phone.start();
  await renderApp(phone);
  await advanceTime(phone, 5000);
  expect(screen.getByLabelText('Force in newtons over the drive')).toBeVisible();
});

test('/live renders the trend chart', async () => {
  await phone.start();
  await renderApp(phone);
  await pressButton('Next chart');
  await pressButton('Next chart');
  await advanceTime(phone, 5000);
  expect(screen.getByLabelText(/^Power and heart rate/)).toBeVisible();
});

test('/live renders a workout step', async () => {
  await phone.start({ workout: workoutOf(block(2, work('distance', 500), rest('time', 60))) });
  await renderApp(phone);
  expect(screen.getByTestId('step-left')).toHaveTextContent('500 m');
});

test('/live renders the lane bar', async () => {
  await phone.start({
    opponent: { mode: 'pace', value: 125, label: '', asPartner: false, ghostSessionId: null },
  });
  await renderApp(phone);
  await advanceTime(phone, 10_100);
  expect(screen.getByTestId('gap-metres')).toHaveTextContent('−10 m');
});

test('/summary renders', async () => {
  await phone.start();
  await phone.advance(30_000);
  await phone.finish();
  await renderApp(phone);
  expect(screen.getByTestId('session-totals')).toHaveTextContent(/2:46\.7/);
});

test('/logbook renders a saved session', async () => {
  await phone.record(30_000);
  await renderApp(phone, '/logbook');
  expect(screen.getByTestId('session')).toHaveTextContent(/Just row/);
});

test('/session/[id] renders', async () => {
  const { id } = await phone.record(30_000);
  await renderApp(phone, `/session/${id}`);
  expect(screen.getByTestId('cursor')).toBeVisible();
});

test('/race/lobby renders', async () => {
  await joinRace();
  await renderApp(phone);
  expect(screen.getByTestId('countdown')).toHaveTextContent('1:40');
});

test('/race/results renders', async () => {
  await joinRace();
  phone.athlete.start();
  await phone.advance(140_000);
  await renderApp(phone);
  expect(screen.getByRole('heading', { name: 'Results' })).toBeVisible();
});
