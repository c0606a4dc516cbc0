import type {AyahId, WordId} from '../quran';

export type PrayerStatus = 'searching' | 'following' | 'paused' | 'offTrack';

/** All that the live screen shows, the words' colours aside. */
export interface PrayerView {
  status: PrayerStatus;
  /** Null until a place has been found or the khatma names one. */
  page: number | null;
  /** The running rak'ah, from 1. */
  rakah: number;
  /** The word being recited, which has the wash. */
  current: WordId | null;
  /** The word that is due. It is on `page`, and its line stays in view. */
  next: WordId | null;
  /** The ayah that he should begin with, marked while he hasn't begun it. */
  awaited: AyahId | null;
  /** The next four words, for whoever prompts him; empty while he needs none. */
  prompt: readonly WordId[];
  /** The words heard so far, while several places share them. */
  shared: readonly WordId[];
  /** Where he went, while off-track. */
  wentTo: AyahId | null;
  /** The ayahs between the previous rak'ah's stop and where he resumed. */
  passedOver: {from: AyahId; to: AyahId} | null;
}

export type PrayerEvent =
  | {type: 'view'; view: PrayerView}
  | {type: 'green'; word: WordId}
  /** The ayah's words turn red, those that were green too. */
  | {type: 'red'; ayah: AyahId}
  /** The ayah's red words lose their colour. */
  | {type: 'cleared'; ayah: AyahId}
  /** These words lose their green: they were mistaken, or are about to be recited afresh. Red stays. */
  | {type: 'wiped'; from: WordId; to: WordId}
  /** The follower's `outcome()` has changed and is worth saving. */
  | {type: 'recorded'};
