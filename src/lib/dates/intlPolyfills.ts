// Hermes lacks Intl.Locale, which the other polyfills need, and Intl.PluralRules, which i18next needs.
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
// Forced: Hermes has Intl.DateTimeFormat, but not the time zone support that @date-fns/tz needs.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
