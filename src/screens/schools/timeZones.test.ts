import * as localize from 'react-native-localize';

import { getDeviceTimeZone } from './timeZones';

it.each([
  ['Europe/Paris', 'Europe/Paris'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['GMT+05:30', 'UTC'],
])("reads the device's time zone %s as %s", (deviceName, expectedName) => {
  jest.spyOn(localize, 'getTimeZone').mockReturnValueOnce(deviceName);

  expect(getDeviceTimeZone()).toBe(expectedName);
});
