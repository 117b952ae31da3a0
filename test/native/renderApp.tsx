import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppContext } from 'drywake-mobile/hooks/useApp';
import { lifecycle } from 'drywake-mobile/platform/lifecycle';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, BackHandler, DeviceEventEmitter } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { Phone } from '../support/phone.ts';

const LAYOUT_EVENT = {
  persist() {},
  nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 800 } },
};
/** `Measured` renders its children only after a layout event, and it nests to this depth. */
const MAX_MEASURED_DEPTH = 3;

export async function createSignedInPhone() {
  const phone = await Phone.signedIn('paddler@drywake.test');
  phone.app.platform.takeBack = lifecycle(AppState, BackHandler).takeBack;
  return phone;
}

/** Renders the real routes with Android's components and the compiled NativeWind styles. */
export async function renderApp(phone, initialUrl = '/') {
  setupAllComponents();
  registerCSS(process.env.ANDROID_CSS, { inlineRem: 16 });
  const wrapper = ({ children }) => <AppContext value={phone.app}>{children}</AppContext>;
  renderRouter('../drywake-mobile/src/app', { initialUrl, wrapper });
  await advanceTime(phone, 0);
}

export async function advanceTime(phone, durationMs) {
  await act(() => phone.advance(durationMs));
  for (let depth = 0; depth < MAX_MEASURED_DEPTH; depth++) await emitLayoutEvents();
}

export async function pressButton(name) {
  const button = screen.getAllByRole('button', { name }).at(-1);
  await act(async () => fireEvent.press(button));
}

export async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function emitLayoutEvents() {
  const views = screen.root.findAll((node) => node.type === 'View' && node.props.onLayout);
  await act(async () => views.forEach((view) => view.props.onLayout(LAYOUT_EVENT)));
}
