import type {WordResult} from '../../model/memorisation/result';
import type {RecitationSession} from '../../model/memorisation/session';
import type {Segment} from '../../model/prayer/rakah';
import {ayahId, ayahText, getWord, wordText} from '../../model/quran';
import {isPrayer, type Session} from '../../model/records/entry';
import type {PrayerSession} from '../../model/records/prayerSession';
import type {Upload} from '../../ports/UploadClient';

type Recognised = Pick<Upload, 'recognisedText' | 'passages'>;

const FATIHA: Segment = {surah: 1, fromAyah: 2, toAyah: 7};
const SAID_AS_WRITTEN = ['matched', 'close', 'corrected', 'hinted'];

function textOf({surah, fromAyah, toAyah}: Segment): string[] {
  return Array.from({length: toAyah - fromAyah + 1}, (_, i) =>
    ayahText(ayahId(surah, fromAyah + i)),
  );
}

function inPrayer({rakahs}: PrayerSession): Recognised {
  const passages = rakahs.flatMap(({fatihaComplete, segments}) =>
    fatihaComplete ? [FATIHA, ...segments] : segments,
  );
  return {passages, recognisedText: passages.flatMap(textOf).join(' ')};
}

/** A corrected word was said twice. "Say it again slowly" isn't in the recording. */
function saidFor({wordId, heard, reason: {code}}: WordResult): string[] {
  const rightly = heard ? code === 'corrected' : SAID_AS_WRITTEN.includes(code);
  return [...(heard ? [heard] : []), ...(rightly ? [wordText(wordId)] : [])];
}

function inRecitation({
  surah,
  fromAyah,
  results,
}: RecitationSession): Recognised {
  const said = results.filter(result => saidFor(result).length > 0);
  const last = said.at(-1);
  return {
    passages: last
      ? [{surah, fromAyah, toAyah: getWord(last.wordId).ayah}]
      : [],
    recognisedText: said.flatMap(saidFor).join(' '),
  };
}

/** What the app heard in a session, in order. No passages when it heard no Quran. */
export function recognisedIn(session: Session): Recognised {
  return isPrayer(session) ? inPrayer(session) : inRecitation(session);
}
