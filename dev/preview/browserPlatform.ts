import type { DevicePlatform } from '../../src/platform/types';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserPdfFrame } from './BrowserPdfFrame';
import { browserFileStorage } from './fileStorage';
import { browserFileTransfers } from './fileTransfers';
import { browserLinks } from './links';
import { browserPickers } from './pickers';

declare const SERVER_URL: string;

export const browserPlatform: DevicePlatform = {
  config: { serverUrl: SERVER_URL },
  pickers: browserPickers,
  files: browserFileTransfers,
  storage: browserFileStorage,
  links: browserLinks,
  crashReporter: { setUser: () => undefined, reportError: console.error },
  setColorScheme: () => undefined,
  DatePicker: BrowserDatePicker,
  PdfFrame: BrowserPdfFrame,
  KeepAwake: () => null,
};
