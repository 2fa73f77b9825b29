import moment from 'moment-timezone';
import { getTimeZone } from 'react-native-localize';

import { joinDetails } from '../../utils/format';
import type { SearchFields } from '../../utils/SearchIndex';

interface TimeZoneOption {
  name: string;
  city: string;
  region: string;
  offset: string;
}

/** Android and iOS can still report these zones by their former names. */
const RENAMED_TIME_ZONES: Partial<Record<string, string>> = {
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Europe/Kiev': 'Europe/Kyiv',
};

/** A zone is named after one city, which is seldom the one that a user searches for. */
const SEARCH_ALIASES: Partial<Record<string, string>> = {
  'Asia/Kolkata': 'India New Delhi Mumbai Bengaluru Chennai Hyderabad भारत',
};

/** A device can report a bare offset, such as GMT+05:30, which is not a zone. */
export function getDeviceTimeZone(): string {
  const name = moment.tz.zone(getTimeZone())?.name ?? 'UTC';
  return RENAMED_TIME_ZONES[name] ?? name;
}

function describeTimeZone(name: string): TimeZoneOption {
  const parts = name.replace(/_/g, ' ').split('/');
  return {
    name,
    city: parts.at(-1) ?? name,
    region: parts.slice(0, -1).join(', '),
    offset: `GMT${moment.tz(name).format('Z')}`,
  };
}

export function formatTimeZone(name: string): string {
  const { city, offset } = describeTimeZone(name);
  return joinDetails(city, offset);
}

export function formatCurrentTime(timeZone: string): string {
  return moment.tz(timeZone).format('HH:mm');
}

/** Lists `selectedName`, the device's zone, and then every country's zones without their aliases. */
export function listTimeZones(selectedName: string): TimeZoneOption[] {
  const countryZones = moment.tz
    .countries()
    .flatMap(country => moment.tz.zonesForCountry(country))
    .sort();
  return [...new Set([selectedName, getDeviceTimeZone(), ...countryZones])].map(
    describeTimeZone,
  );
}

export function getTimeZoneSearchFields({
  name,
  city,
  region,
  offset,
}: TimeZoneOption): SearchFields {
  return {
    name: city,
    details: [name, region, offset, SEARCH_ALIASES[name] ?? null],
  };
}
