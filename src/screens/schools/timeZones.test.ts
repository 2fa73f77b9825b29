import * as localize from 'react-native-localize';

import { SearchIndex } from '../../utils/SearchIndex';
import {
  getDeviceTimeZone,
  getTimeZoneSearchFields,
  listTimeZones,
} from './timeZones';

it.each([
  ['Europe/Paris', 'Europe/Paris'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['GMT+05:30', 'UTC'],
])("reads the device's time zone %s as %s", (deviceName, expectedName) => {
  jest.spyOn(localize, 'getTimeZone').mockReturnValueOnce(deviceName);

  expect(getDeviceTimeZone()).toBe(expectedName);
});

it.each([
  ['Delhi', 'Asia/Kolkata'],
  ['+05:45', 'Asia/Kathmandu'],
  ['Singapur', 'Asia/Singapore'],
])('finds for the query %s the zone %s', (query, expectedName) => {
  const index = new SearchIndex(listTimeZones('UTC'), getTimeZoneSearchFields);

  expect(index.findItems(query)[0].name).toBe(expectedName);
});
