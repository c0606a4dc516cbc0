import {recitationSessionSchema} from '../../model/memorisation/session';
import type {SessionKind, Sessions} from '../../model/records/entry';
import {prayerSessionSchema} from '../../model/records/prayerSession';
import type {Document, Documents, Format} from '../storage';

const FORMATS: {[Kind in SessionKind]: Format<Sessions[Kind]>} = {
  prayer: {version: 1, schema: prayerSessionSchema},
  recitation: {version: 1, schema: recitationSessionSchema},
};

export function sessionDocument<Kind extends SessionKind>(
  documents: Documents,
  kind: Kind,
  id: string,
): Document<Sessions[Kind]> {
  return documents.at(`${kind}/${id}`, FORMATS[kind]);
}

/** Each stored session's kind, by its id. */
export function sessionsAmong(keys: string[]): Map<string, SessionKind> {
  const sessions = new Map<string, SessionKind>();
  for (const key of keys) {
    const [kind, id] = key.split('/');
    if (id && (kind === 'prayer' || kind === 'recitation')) {
      sessions.set(id, kind);
    }
  }
  return sessions;
}
