import {createContext, useContext} from 'react';
import type {Formats} from './formats';
import {directionOf, type Language, type ReadingDirection} from './languages';

export const LanguageContext = createContext<Language>('en');
export const FormatsContext = createContext<Formats | null>(null);

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useDirection(): ReadingDirection {
  return directionOf(useLanguage());
}

export function useFormat(): Formats {
  const formats = useContext(FormatsContext);
  if (!formats) {
    throw new Error('useFormat needs an AppearanceProvider above it');
  }
  return formats;
}
