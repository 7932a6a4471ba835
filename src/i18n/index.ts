import type {Locale} from 'date-fns';
import {createInstance, type ResourceLanguage} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {findBestLanguageTag} from 'react-native-localize';
import type {Language} from '../api/schema';
import * as english from './locales/en';

interface LanguageBundle {
  resources: ResourceLanguage;
  dateLocale: Locale;
}

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  nl: 'Nederlands',
  pt: 'Português',
  pl: 'Polski',
};
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];
export const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

type Namespace = keyof typeof english.resources;
export const NAMESPACES = Object.keys(english.resources) as [
  Namespace,
  ...Namespace[],
];

const BUNDLE_LOADERS: Record<Language, () => Promise<LanguageBundle>> = {
  en: async () => english,
  de: () => import('./locales/de'),
  fr: () => import('./locales/fr'),
  es: () => import('./locales/es'),
  it: () => import('./locales/it'),
  nl: () => import('./locales/nl'),
  pt: () => import('./locales/pt'),
  pl: () => import('./locales/pl'),
};

export const i18n = createInstance();
i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: {en: english.resources},
  // React escapes text itself.
  interpolation: {escapeValue: false},
});

let dateLocale = english.dateLocale;

export const getDateLocale = (): Locale => dateLocale;

/** The locale whose plural and number rules apply. Plain `pt` is Brazilian. */
export const getLocaleTag = (language: Language): string =>
  language === 'pt' ? 'pt-PT' : language;

export const getCurrentLanguage = (): Language =>
  i18n.language.split('-')[0] as Language;

export const getDeviceLanguage = (): Language =>
  findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';

export const changeLanguage = async (language: Language): Promise<void> => {
  const bundle = await BUNDLE_LOADERS[language]();
  const localeTag = getLocaleTag(language);
  for (const [namespace, resources] of Object.entries(bundle.resources)) {
    i18n.addResourceBundle(localeTag, namespace, resources);
  }
  dateLocale = bundle.dateLocale;
  await i18n.changeLanguage(localeTag);
};
