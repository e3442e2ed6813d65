import { createInstance } from 'i18next';
import { tr } from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof tr };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'tr',
  resources: { tr: { translation: tr } },
  initAsync: false,
  // React Native draws text as text, so escaping would only show `&amp;` to the mediator.
  interpolation: { escapeValue: false },
});
