import {pronounce} from './pronounce';
import {toSounds, type Sound} from './sounds';

/** One right way to say a word. */
export interface Form {
  sounds: readonly Sound[];
  /** Started from, rather than joined from the word before. */
  started: boolean;
  /** Paused on, rather than joined to the word after. */
  paused: boolean;
}

/** A second right way to say a word, as a change to its symbols. */
export interface Variant {
  from: string | RegExp;
  to: string;
  /** The changed form is the usual one, and the written one the alternative. */
  usual?: boolean;
}

/** Where a word's forms hold the usual one of a combination. */
export function formIndex(started: boolean, paused: boolean): number {
  return (started ? 1 : 0) + (paused ? 2 : 0);
}

function toForm(symbols: string, index: number): Form {
  return {
    sounds: toSounds(symbols),
    started: index % 2 === 1,
    paused: index >= 2,
  };
}

/** The four usual forms of a written word, then its alternatives. */
export function formsOfText(
  text: string,
  nextText: string,
  variant?: Variant,
): Form[] {
  const written = pronounce(text, nextText);
  if (!variant) {
    return written.map(toForm);
  }
  const changed = written.map(said => said.replace(variant.from, variant.to));
  const usual = variant.usual ? changed : written;
  const other = variant.usual ? written : changed;
  return [
    ...usual.map(toForm),
    ...other.map(toForm).filter((_, index) => other[index] !== usual[index]),
  ];
}
