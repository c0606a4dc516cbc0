import type {Recordings} from '../recording';
import type {Documents} from '../storage';
import {Records} from './Records';

export type {Records, RecordsState} from './Records';

export function createRecords({
  documents,
  recordings,
}: {
  documents: Documents;
  recordings: Recordings;
}): Records {
  return new Records(documents, recordings);
}
