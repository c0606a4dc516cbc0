import {framesIn} from '../audio/frame';
import type {History} from './History';
import {ayahAround, lastWordOf, surahAround} from './places';
import {phraseOf} from './PrayerGraph';
import type {Trail} from './Trail';
import type {Transcript} from './Transcript';

/** In the unit of `HeardSound.gains`: three clear words are worth about 35. */
const JUMP = {
  whileSearching: 12,
  justFound: 20,
  nearby: 15,
  away: 24,
  ayahOpening: -3,
  surahAfterBasmala: -5,
  perSoundOfTalk: 1.2,
  insideWord: 1.5,
};
const NEARBY_WORDS = 60;
/** A place found fewer words ago than this may still be the wrong one. */
const YOUNG_RUN = 6;
const TALK = {sounds: 80, endedBy: framesIn(3)};

/** How unlikely it is that the recitation went to the trail's place. */
export function jumpCost(
  trail: Trail,
  transcript: Transcript,
  history: History,
): number {
  const {place, last, runLength} = transcript;
  const opening = openingCost(
    trail,
    last !== undefined && phraseOf(last.node) === 'basmala',
  );
  if (place !== null && Math.abs(trail.word - place) < NEARBY_WORDS) {
    return JUMP.nearby + opening;
  }
  const away = runLength < YOUNG_RUN ? JUMP.justFound : JUMP.away;
  const isSearching = place === null || place === surahAround(place).last;
  const talk = talkBefore(trail.from, last?.to ?? 0, history);
  return (
    (isSearching ? JUMP.whileSearching : away) +
    opening +
    talk * JUMP.perSoundOfTalk
  );
}

/** Ayahs rhyme, so a trail often reaches back, by chance, into the end of the one before. */
function openingCost(
  {firstWord, firstWordInSurah, lacks, word}: Trail,
  afterBasmala: boolean,
): number {
  const isCut = lacks > 0 && firstWord === firstWordInSurah;
  const isRhyme =
    isCut &&
    firstWord < word &&
    firstWord === lastWordOf(ayahAround(firstWord));
  const first = firstWordInSurah + Number(isRhyme);
  const ayah = ayahAround(first);
  return (
    (isCut && !isRhyme ? JUMP.insideWord : 0) +
    (first === ayah.firstWord ? JUMP.ayahOpening : 0) +
    (ayah.number === 1 && afterBasmala ? JUMP.surahAfterBasmala : 0)
  );
}

/** Quran that follows clear speech which isn't Quran is likely a du'a's quotation. */
function talkBefore(to: number, settled: number, history: History): number {
  const earliest = Math.max(history.oldest, settled, to - TALK.sounds);
  let from = to;
  while (
    from > earliest &&
    history.at(from).frame - history.at(from - 1).frame < TALK.endedBy
  ) {
    from--;
  }
  return history.clarity(from, to);
}
