import { createOrderedStorage } from '../services/orderedStorage';

/** Holds what belongs to the device. Each user's cache and sync queue have their own storage. */
export const deviceStorage = createOrderedStorage('device');
