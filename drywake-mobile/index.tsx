import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { getApps } from '@react-native-firebase/app';
import * as Crashlytics from '@react-native-firebase/crashlytics';
import { DRIVERS } from 'drywake-core';
import { registerRootComponent } from 'expo';
import * as Audio from 'expo-audio';
import Constants from 'expo-constants';
import { getRandomBytes } from 'expo-crypto';
import * as FileSystem from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppState, BackHandler, Linking, PermissionsAndroid, Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import { BleManager } from 'react-native-ble-plx';
import { v4 } from 'uuid';
import { createApp } from './src/createApp';
import { asyncStorage } from './src/platform/asyncStorage';
import { BleRadio } from './src/platform/bleRadio';
import { bluetoothAccess } from './src/platform/bluetoothAccess';
import { crashReports } from './src/platform/crashReports';
import { phoneCues } from './src/platform/cues';
import { httpServer } from './src/platform/httpServer';
import { lifecycle } from './src/platform/lifecycle';
import { probeOnly, watchNetwork } from './src/platform/network';
import { secureSecret } from './src/platform/secureSecret';
import { serverAddress } from './src/platform/serverAddress';
import { shareSheet } from './src/platform/shareSheet';
import { stayAwake } from './src/platform/stayAwake';
import { systemClock } from './src/platform/systemClock';
import { Root } from './src/Root';

void preventAutoHideAsync();

const report = crashReports(getApps().length > 0 ? Crashlytics : null);
const address = serverAddress(process.env.EXPO_PUBLIC_API_URL, !__DEV__);
const access = bluetoothAccess(PermissionsAndroid, Linking, Number(Platform.Version));
probeOnly(NetInfo, address);

const app = createApp({
  version: Constants.expoConfig?.version ?? '',
  clock: systemClock,
  newId: () => v4({ random: getRandomBytes(16) }),
  radio: new BleRadio(new BleManager(), access, systemClock),
  drivers: DRIVERS,
  storage: asyncStorage(AsyncStorage),
  secret: secureSecret(SecureStore),
  server: address ? httpServer(address) : null,
  watchNetwork: watchNetwork(NetInfo),
  ...lifecycle(AppState, BackHandler),
  cues: phoneCues(Audio, Haptics),
  stayAwake: stayAwake(KeepAwake, BackgroundActions, access),
  share: shareSheet(FileSystem, Sharing),
  report,
});

registerRootComponent(() => <Root app={app} />);
