import { sortByText } from '@alcove/shared/text/names';
import { getAllCountries, getAllTimezones, getCountry } from 'countries-and-timezones';
import { i18n } from '../../locales/i18n';
import type { SearchOption } from './SearchPicker';

export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export function getCountryName(country: string): string {
  return getCountry(country)?.name ?? country;
}

export function listTimeZoneOptions(): SearchOption<string>[] {
  // "Deprecated" includes cities that share another's rules, such as Oslo and Amsterdam.
  const zones = Object.values(getAllTimezones({ deprecated: true }));
  const countries = Object.values(getAllCountries({ deprecated: true }));
  const listedNames = new Set<string>(countries.flatMap(({ timezones }) => timezones));
  listedNames.add('Etc/UTC');

  const options = zones
    .filter(({ name }) => listedNames.has(name))
    .map((zone) => ({
      value: zone.name,
      label: getTimeZoneCity(zone.name),
      detail: [
        ...zone.countries.slice(0, 1).map(getCountryName),
        i18n.t('utcOffset', { ns: 'household', offset: zone.utcOffsetStr }),
      ].join(' · '),
      // Aliases supply names such as "Eastern" and "Calcutta".
      keywords: [zone, ...zones.filter(({ aliasOf }) => aliasOf === zone.name)].map(
        ({ name }) => name,
      ),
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
