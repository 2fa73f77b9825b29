import KeepAwake from '@sayem314/react-native-keep-awake';
import Config from 'react-native-config';

import type { DevicePlatform } from '../types';
import { createCrashReporter } from './crashReporter';
import { nativeFileTransfers } from './fileTransfers';
import { nativeLinks } from './links';
import { NativeDatePicker } from './NativeDatePicker';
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
    links: nativeLinks,
    crashReporter: createCrashReporter(Config.SENTRY_DSN),
    DatePicker: NativeDatePicker,
    KeepAwake,
  };
}
