import type {Variant} from './form';

/**
 * Where Hafs is transmitted in two ways, by surah and ayah. Each applies to
 * the words of its ayah that hold the pattern.
 */
export const VARIANTS: readonly (readonly [number, number, Variant])[] = [
  // A sad that may be read as a seen.
  [2, 245, {from: 'بصuط', to: 'بسuط', usual: true}],
  [7, 69, {from: 'بaصط', to: 'بaسط', usual: true}],
  [52, 37, {from: 'صaيط', to: 'سaيط'}],
  [88, 22, {from: 'صaيط', to: 'سaيط'}],
  // The article's hamza after a question's: drawn out, or eased.
  [6, 143, {from: /^ءAذ/, to: 'ءaءaذ'}],
  [6, 144, {from: /^ءAذ/, to: 'ءaءaذ'}],
  [10, 51, {from: /^ءAل/, to: 'ءaءaل'}],
  [10, 59, {from: /^ءAل/, to: 'ءaءaل'}],
  [10, 91, {from: /^ءAل/, to: 'ءaءaل'}],
  [27, 59, {from: /^ءAل/, to: 'ءaءaل'}],
  // The lips round without a sound, or a snatch of the damma is heard.
  [12, 11, {from: 'مaننA', to: 'مaنuنA'}],
  [30, 54, {from: 'ضaعف', to: 'ضuعف'}],
  // Paused on with the last long vowel, or without.
  [27, 36, {from: /تAنI$/, to: 'تAن'}],
  [76, 4, {from: /سiل$/, to: 'سiلA', usual: true}],
  // Started from with the article's hamza, or without.
  [49, 11, {from: /^ءaلiسم/, to: 'لiسم'}],
  // The imala and the eased hamza each lie between two sounds that we name.
  [11, 41, {from: 'جرI', to: 'جرA'}],
  [41, 44, {from: 'ءaءaع', to: 'ءAع'}],
];
