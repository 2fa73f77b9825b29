import '../src/i18n';

import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import axios from 'axios';
import fastCheck from 'fast-check';

import { deviceStorage } from '../src/store/deviceStorage';
import { usePreferencesStore } from '../src/store/preferencesStore';
import { useSessionStore } from '../src/store/sessionStore';
import { dismissToast } from '../src/store/toastStore';
import { server } from './server';
import { socketServer } from './socketServer';
import { PHONE_WINDOW, setWindowSize } from './window';

configure({ asyncUtilTimeout: 10_000 });
fastCheck.configureGlobal({ seed: 1 });
axios.defaults.adapter = config => server.handleRequest(config);

// React Query's garbage-collection timers would otherwise keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});

beforeEach(async () => {
  jest.useRealTimers();
  server.reset();
  socketServer.reset();
  onlineManager.setOnline(true);
  setWindowSize(PHONE_WINDOW);
  dismissToast();
  useSessionStore.setState(useSessionStore.getInitialState());
  usePreferencesStore.setState({ language: 'en', appearance: 'system' });
  clearAllMockStorages();
  await deviceStorage.clear();
});

// The library's own cleanup first yields to the event loop, where timers update the tree outside act().
afterEach(cleanupAsync);
