import type {AyahRef, Rakah, Segment} from '../../src/model/prayer/rakah';
import {getAyah, getSurah, parseAyahKey} from '../../src/model/quran';
import type {PrayerReplay, ScreenEvent} from './prayer';

const STATUSES = {
  searching: 'Searching',
  following: 'Following',
  paused: 'Paused',
  offTrack: 'Off-track',
};

/** A replay as a person would read it: a line for each ayah or change, then the rak'ahs. */
export function accountOf({events, rakahs}: PrayerReplay): string {
  const rows =
    rakahs.length > 0
      ? rakahs.map(describeRakah)
      : ['No recitation of the Quran was heard.'];
  return [...timeline(events), '', ...rows].join('\n');
}

function timeline(events: ScreenEvent[]): string[] {
  const lines: {at: number; text: string}[] = [];
  let open = {key: '', words: new Set<string>(), line: {at: 0, text: ''}};
  for (const event of events) {
    if (!('green' in event)) {
      lines.push({at: event.at, text: describeChange(event)});
      continue;
    }
    const key = event.green.slice(0, event.green.lastIndexOf(':'));
    if (key !== open.key) {
      open = {key, words: new Set(), line: {at: event.at, text: ''}};
      lines.push(open.line);
    }
    const {surah, wordCount} = getAyah(parseAyahKey(key));
    const {size} = open.words.add(event.green);
    open.line.text = `${getSurah(surah).nameEn} ${key}, ${size} of ${wordCount} words green`;
  }
  return lines.map(
    ({at, text}) =>
      `${new Date(at * 1000).toISOString().slice(11, 21)}  ${text}`,
  );
}

function describeChange(event: Exclude<ScreenEvent, {green: string}>): string {
  if ('page' in event) {
    return `Page ${event.page}`;
  }
  if ('status' in event) {
    return STATUSES[event.status];
  }
  return 'red' in event
    ? `${event.red} turns red`
    : `${event.cleared} is no longer red`;
}

function describeRakah(rakah: Rakah): string {
  const span = ({surah, fromAyah, toAyah}: Segment): string =>
    `${getSurah(surah).nameEn} ${[...new Set([fromAyah, toAyah])].join('–')}`;
  const key = ({surah, ayah}: AyahRef): string => `${surah}:${ayah}`;
  const parts = [
    rakah.silent && 'recited silently',
    rakah.joinedLate && 'joined late',
    rakah.fatihaComplete && 'al-Fatiha',
    ...rakah.segments.map(span),
    ...rakah.passedOver.map(segment => `passed over ${span(segment)}`),
    ...rakah.slips.map(
      slip =>
        `left ${key(slip.at)} for ${key(slip.wentTo)}${slip.returned ? ' and returned' : ''}`,
    ),
  ];
  return `Rak'ah ${rakah.index}: ${parts.filter(Boolean).join('; ') || 'part of al-Fatiha'}`;
}
