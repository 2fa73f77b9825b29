import KeepAwake from '@sayem314/react-native-keep-awake';
import { Appearance } from 'react-native';
import Config from 'react-native-config';

import type { DevicePlatform } from '../types';
import { createCrashReporter } from './crashReporter';
import { nativeFileStorage } from './fileStorage';
import { nativeFileTransfers } from './fileTransfers';
import { nativeLinks } from './links';
import { NativeDatePicker } from './NativeDatePicker';
import { NativePdfFrame } from './NativePdfFrame';
import { nativePickers } from './pickers';

export function createNativePlatform(): DevicePlatform {
  if (!Config.SERVER_URL) {
    throw new Error(
      'SERVER_URL is not set. Copy .env.app.example to .env.app and rebuild the app.',
    );
  }
  return {
    config: { serverUrl: Config.SERVER_URL.replace(/\/$/, '') },
    pickers: nativePickers,
    files: nativeFileTransfers,
    storage: nativeFileStorage,
    links: nativeLinks,
    crashReporter: createCrashReporter(Config.SENTRY_DSN),
    setColorScheme: Appearance.setColorScheme,
    DatePicker: NativeDatePicker,
    PdfFrame: NativePdfFrame,
    KeepAwake,
  };
}
