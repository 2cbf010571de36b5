import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';

import { languageFor, wordsIn } from 'locales';

import { useServices } from './ServicesContext';
import { useTicker } from './TickContext';

const LanguageContext = createContext(null);

export function LanguageProvider({ children }) {
  const { locale } = useServices();
  // Re-renders on return to the app: the system's language can only change while the user is away.
  useStore(useTicker(), (moment) => moment.isForeground);
  const language = languageFor(locale.languages());
  const words = useMemo(() => wordsIn(language), [language]);
  return <LanguageContext value={words}>{children}</LanguageContext>;
}

/** `t` translates a key, and `labels` words dates, lengths of time and days. */
export const useWords = () => useContext(LanguageContext);
