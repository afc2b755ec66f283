// Hermes lacks Intl.PluralRules, and on iOS rejects valid time zones such as Asia/Kolkata.
// Forcing each polyfill gives both platforms, and the tests, the same implementation.
import '@formatjs/intl-getcanonicallocales/polyfill-force.js';
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-numberformat/polyfill-force.js';
import '@formatjs/intl-numberformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
import { getLocales } from 'expo-localization';

/* eslint-disable @typescript-eslint/no-require-imports -- each locale's data is slow to load */

/** The one locale that is loaded also serves every other language, with English names. */
function loadDateFormats(regionCode: string | null): void {
  if (regionCode === 'AU') require('@formatjs/intl-datetimeformat/locale-data/en-AU.js');
  else if (regionCode === 'CA') require('@formatjs/intl-datetimeformat/locale-data/en-CA.js');
  else if (regionCode === 'IN') require('@formatjs/intl-datetimeformat/locale-data/en-IN.js');
  else if (regionCode === 'US') require('@formatjs/intl-datetimeformat/locale-data/en.js');
  else require('@formatjs/intl-datetimeformat/locale-data/en-GB.js');
}

loadDateFormats(getLocales()[0].regionCode);
