import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { formatMidSentence } from './midSentence';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Synchronous with inline resources, so modules that load after this one can translate at once.
void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  // React Native renders text, not markup.
  interpolation: { escapeValue: false },
});

i18next.services.formatter?.add('midSentence', formatMidSentence);
