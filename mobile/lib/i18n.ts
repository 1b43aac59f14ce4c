import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import afterSale from '@/locales/afterSale.en.json';
import camera from '@/locales/camera.en.json';
import day from '@/locales/day.en.json';
import en from '@/locales/en.json';
import records from '@/locales/records.en.json';
import staff from '@/locales/staff.en.json';

const translation = { ...en, ...records, ...staff, ...afterSale, camera, day };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation } },
  lng: getLocales()[0].languageCode ?? 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React escapes what it draws, and the printer's HTML is escaped where it is built.
  interpolation: { escapeValue: false },
});
