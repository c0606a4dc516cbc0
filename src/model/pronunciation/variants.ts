import type {Variant} from './form';

/**
 * Where Hafs is transmitted in two ways. Each applies to those words of its
 * ayahs that hold the pattern.
 */
export const VARIANTS: readonly (Variant & {ayahs: string})[] = [
  // A sad that may be read as a seen.
  {ayahs: '2:245', from: 'بصuط', to: 'بسuط', usual: true},
  {ayahs: '7:69', from: 'بaصط', to: 'بaسط', usual: true},
  {ayahs: '52:37 88:22', from: 'صaيط', to: 'سaيط'},
  // The article's hamza after a question's: drawn out, or eased.
  {
    ayahs: '6:143 6:144 10:51 10:59 10:91 27:59',
    from: /^ءA(?=[ذل])/,
    to: 'ءaءa',
  },
  // The lips round without a sound, or a snatch of the damma is heard.
  {ayahs: '12:11', from: 'مaننA', to: 'مaنuنA'},
  {ayahs: '30:54', from: 'ضaعف', to: 'ضuعف'},
  // Paused on with the last long vowel, or without.
  {ayahs: '27:36', from: /تAنI$/, to: 'تAن'},
  {ayahs: '76:4', from: /سiل$/, to: 'سiلA'},
  {
    ayahs: '2:73 2:260 3:49 22:6 30:19 30:50 36:12 36:78 41:39 42:9 57:17',
    from: /uحي$/,
    to: 'uحيI',
    usual: true,
  },
  // Started from with the article's hamza, or without.
  {ayahs: '49:11', from: /^ءaلiسم/, to: 'لiسم'},
  // The imala and the eased hamza each lie between two sounds that we name.
  {ayahs: '11:41', from: 'جرI', to: 'جرA'},
  {ayahs: '41:44', from: 'ءaءaع', to: 'ءAع'},
];
