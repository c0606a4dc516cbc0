import type {Page} from '@playwright/test';
import type {Launch, Masma} from '../support/Masma';

export interface Guide {
  app: Masma;
  page: Page;
  /** The app's own words, in the language that it was launched in. */
  t(key: string, values?: object): string;
  /** Waits for the text that marks a screen or state, and inspects what is in view. */
  see(name: string, text: string | RegExp): Promise<void>;
}

/** A walk through some of the app's screens and states, in whatever language, theme and size. */
export interface Tour {
  name: string;
  launch: Launch;
  walk(guide: Guide): Promise<void>;
}

/** Taps the control in front whose name holds these words. */
export function tap(page: Page, name: string, role = 'button') {
  return page
    .getByRole(role as 'button', {name})
    .last()
    .click();
}

export function stopListening({page, t}: Guide) {
  return page.getByRole('button', {name: t('prayer:live.stop')}).press('Enter');
}
