import '@/platform/polyfills';
import { i18n } from '@lingui/core';
import type { Messages } from '@lingui/core';
import { usePreferences } from '@/preferences';
import type { Language } from '@/preferences';

// Each feature keeps its own catalogs, in its `locales` directory.
const catalogs = require.context('..', true, /\.po$/);

function activateLanguage(language: Language): void {
  for (const path of catalogs.keys()) {
    if (path.endsWith(`/${language}.po`))
      i18n.load(language, catalogs<{ messages: Messages }>(path).messages);
  }
  i18n.activate(language);
}

activateLanguage(usePreferences.getState().language);
usePreferences.subscribe(({ language }) => {
  if (language !== i18n.locale) activateLanguage(language);
});

export { i18n };
