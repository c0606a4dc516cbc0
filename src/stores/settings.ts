import {z} from 'zod';
import type {StoreApi} from 'zustand/vanilla';
import {LANGUAGES} from '../i18n/languages';
import {PAGE_COUNT} from '../model/quran';
import type {Device} from '../ports/Device';
import {createStoredState, type Documents} from '../services/storage';
import {THEME_NAMES} from '../theme/themes';

export const ORIENTATIONS = ['auto', 'portrait', 'landscape'] as const;

const preferencesSchema = z.object({
  /** Null follows the phone. */
  language: z.enum(LANGUAGES).nullable(),
  theme: z.enum(THEME_NAMES),
  orientation: z.enum(ORIENTATIONS),
  translation: z.boolean(),
  lastPage: z.int().min(1).max(PAGE_COUNT),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const DEFAULTS: Preferences = {
  language: null,
  theme: 'paper',
  orientation: 'auto',
  translation: true,
  lastPage: 1,
};

export interface Settings {
  store: StoreApi<Preferences>;
  load(): Promise<void>;
  /** Takes effect at once, and resolves to whether it was saved. */
  change(changes: Partial<Preferences>): Promise<boolean>;
}

interface SettingsParts {
  documents: Documents;
  device: Pick<Device, 'language'>;
}

export function createSettings({documents, device}: SettingsParts): Settings {
  const document = documents.at('settings', {
    version: 1,
    schema: preferencesSchema,
  });
  const {store, load, change} = createStoredState(document, {
    ...DEFAULTS,
    translation: device.language === 'en',
  });
  return {store, load, change: changes => change(() => changes)};
}
