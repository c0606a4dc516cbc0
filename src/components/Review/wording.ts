import type {TFunction} from 'i18next';
import type {Reason} from '../../model/memorisation/result';
import type {TajweedNote} from '../../model/tajweed/note';

type T = TFunction<'recite'>;

/** A code's values, with each letter and vowel under its name. */
function named(t: T, coded: Reason | TajweedNote): Record<string, unknown> {
  const names: Record<string, string> = t('sounds', {returnObjects: true});
  return Object.fromEntries(
    Object.entries(coded).map(([key, value]) => [key, names[value] ?? value]),
  );
}

export function reasonText(t: T, reason: Reason): string {
  return t(`reasons.${reason.code}`, {replace: named(t, reason)});
}

export function noteText(t: T, note: TajweedNote): string {
  return t(`notes.${note.code}`, {replace: named(t, note)});
}
