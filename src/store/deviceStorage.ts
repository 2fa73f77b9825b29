import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Holds what belongs to the device. Each user's cache and sync queue have their own storage. */
export const deviceStorage = createAsyncStorage('device');
