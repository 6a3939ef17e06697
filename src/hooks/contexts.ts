import { createContext, useContext, type Context } from 'react';
import type { Formats } from '../i18n/formats';
import type { Book } from '../services/book';
import type { Identity } from '../services/identity';
import type { AppPlatform } from '../services/platform';

export const PlatformContext = createContext<AppPlatform | null>(null);
export const BookContext = createContext<Book | null>(null);
export const IdentityContext = createContext<Identity | null>(null);
export const FormatsContext = createContext<Formats | null>(null);

export function useProvided<T>(context: Context<T | null>): T {
  const value = useContext(context);
  if (value === null) throw new Error('This hook is used outside its provider');
  return value;
}

export const usePlatform = (): AppPlatform => useProvided(PlatformContext);

// These three are there for a signed-in member of a team.
export const useBook = (): Book => useProvided(BookContext);
export const useIdentity = (): Identity => useProvided(IdentityContext);
export const useFormats = (): Formats => useProvided(FormatsContext);
