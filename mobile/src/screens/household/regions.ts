import { sortByText } from '@alcove/shared/text/names';
import {
  getAllCountries,
  getAllTimezones,
  getCountry,
  getTimezone,
  type Timezone,
} from 'countries-and-timezones';
import { i18n } from '../../locales/i18n';
import type { SearchOption } from './SearchPicker';

export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export function getCountryName(country: string): string {
  return getCountry(country)?.name ?? country;
}

/** An alias is listed only when it is another country's city, as Oslo is to Berlin. */
function isListedZone({ countries: [country], aliasOf }: Timezone): boolean {
  return country !== undefined && (!aliasOf || getTimezone(aliasOf)?.countries[0] !== country);
}

export function listTimeZoneOptions(): SearchOption<string>[] {
  const zones = Object.values(getAllTimezones({ deprecated: true }));
  const options = zones.filter(isListedZone).map(({ name, countries, utcOffsetStr }) => ({
    value: name,
    label: getTimeZoneCity(name),
    detail: i18n.t('timeZoneDetail', {
      ns: 'household',
      country: getCountryName(countries[0] ?? ''),
      offset: utcOffsetStr,
    }),
    // Aliases supply names such as "Eastern" and "Calcutta".
    keywords: zones
      .filter(({ aliasOf }) => aliasOf === name)
      .map((alias) => getTimeZoneCity(alias.name)),
  }));
  return sortByText(options, ({ label }) => label);
}

export function listCountryOptions(): SearchOption<string | null>[] {
  const options = Object.values(getAllCountries()).map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  return [{ value: null, label: i18n.t('none') }, ...sortByText(options, ({ label }) => label)];
}
