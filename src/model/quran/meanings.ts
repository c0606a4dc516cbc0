/** Kept out of the index, so that only a screen that shows the meanings loads them. */
import meanings from '../../assets/generated/meanings.json';
import {getAyah} from './structure';
import type {AyahId} from './types';

/** An ayah's meaning in English, by Saheeh International. */
export function ayahMeaning(id: AyahId): string {
  return meanings[getAyah(id).id];
}
