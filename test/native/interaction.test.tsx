import { act, fireEvent, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createSignedInPhone, pressButton, pressHardwareBack, renderApp } from './renderApp.tsx';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

describe('hardware Back', () => {
  test('returns from a pushed route', async () => {
    await renderApp(phone, '/profile');
    await pressButton(/Your data/);
    await pressHardwareBack();
    expect(screen.getByRole('heading', { name: 'Profile' })).toBeVisible();
  });

  test('asks for confirmation during a session', async () => {
    await phone.start();
    await phone.advance(5000);
    await renderApp(phone);
    await pressHardwareBack();
    expect(screen.getByText('Finish this session?')).toBeVisible();
  });

  test('asks for confirmation on an unsaved summary', async () => {
    await phone.start();
    await phone.advance(5000);
    await phone.finish();
    await renderApp(phone);
    await pressHardwareBack();
    expect(screen.getByText('Discard this session?')).toBeVisible();
  });

  test('asks for confirmation in an edited form', async () => {
    await renderApp(phone, '/workouts');
    await pressButton('Create workout');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Pyramid'));
    await pressHardwareBack();
    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

test('a long press on a tile opens the metric sheet', async () => {
  await phone.start();
  await renderApp(phone);
  await act(async () => fireGestureHandler(getByGestureTestId('hold-power')));
  expect(screen.getByRole('heading', { name: 'Show on this tile' })).toBeVisible();
});

test('the weight field requests the decimal keypad', async () => {
  await renderApp(phone, '/paddler');
  expect(screen.getByLabelText('Weight in kg')).toHaveProp('inputMode', 'decimal');
});

test.each([
  ['light', 'rgba(15, 23, 42, 1)'],
  ['dark', 'rgba(241, 245, 249, 1)'],
])('class names resolve to the %s palette', async (scheme, color) => {
  await renderApp(phone);
  await act(async () => colorScheme.set(scheme));
  expect(screen.getByRole('heading', { name: 'Train' })).toHaveStyle({
    color,
    fontFamily: 'Lato_700Bold',
    fontSize: 24,
  });
});
