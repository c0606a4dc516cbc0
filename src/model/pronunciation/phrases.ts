import {formsOfText, type Form, type Variant} from './form';

/** In the mushaf's encoding, so that the same rules read them. */
export const PHRASE_TEXTS = {
  takbir: 'ٱللَّهُ أَكۡبَرُ',
  tasmi: 'سَمِعَ ٱللَّهُ لِمَنۡ حَمِدَهُۥ',
  tahmid: 'رَبَّنَا وَلَكَ ٱلۡحَمۡدُ',
  salam: 'ٱلسَّلَامُ عَلَيۡكُمۡ وَرَحۡمَةُ ٱللَّهِ',
  istiadha: 'أَعُوذُ بِٱللَّهِ مِنَ ٱلشَّيۡطَٰنِ ٱلرَّجِيمِ',
  basmala: 'بِسۡمِ ٱللَّهِ ٱلرَّحۡمَٰنِ ٱلرَّحِيمِ',
  amin: 'ءَامِينَ',
};

export type PhraseName = keyof typeof PHRASE_TEXTS;

export const PHRASE_NAMES = Object.keys(PHRASE_TEXTS) as PhraseName[];

const PHRASE_VARIANTS: Partial<Record<PhraseName, Variant>> = {
  // Said with its "wa" or without.
  tahmid: {from: /^وa/, to: ''},
};

/** The forms of each word of a phrase that is said around the recitation. */
export function phraseForms(name: PhraseName): Form[][] {
  const words = PHRASE_TEXTS[name].split(' ');
  return words.map((text, i) =>
    formsOfText(text, words[i + 1] ?? '', PHRASE_VARIANTS[name]),
  );
}
