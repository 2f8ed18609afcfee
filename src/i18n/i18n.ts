// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import {account} from './en/account';
import {backup} from './en/backup';
import {bible} from './en/bible';
import {bibleSearch} from './en/bibleSearch';
import {common} from './en/common';
import {downloads} from './en/downloads';
import {fasting} from './en/fasting';
import {feed} from './en/feed';
import {groups} from './en/groups';
import {growth} from './en/growth';
import {history} from './en/history';
import {home} from './en/home';
import {journal} from './en/journal';
import {learn} from './en/learn';
import {notifications} from './en/notifications';
import {onboarding} from './en/onboarding';
import {readingPlans} from './en/readingPlans';
import {settings} from './en/settings';
import {worship} from './en/worship';

const ENGLISH_RESOURCES = {
  account,
  backup,
  bible,
  bibleSearch,
  common,
  downloads,
  fasting,
  feed,
  groups,
  growth,
  history,
  home,
  journal,
  learn,
  notifications,
  onboarding,
  readingPlans,
  settings,
  worship,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH_RESOURCES;
  }
}

/** Components use `useTranslation(namespace)`; code outside React uses `i18n.t`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {en: ENGLISH_RESOURCES},
  defaultNS: 'common',
  initAsync: false,
  // Strings go to React Native's Text, which does not interpret markup.
  interpolation: {escapeValue: false},
});
