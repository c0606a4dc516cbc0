import type {PrayerStatus} from '../../model/prayer/events';
import type {Tone} from '../../theme';
import type {IconName} from '../common';

export const PRAYER_LOOKS: Record<
  PrayerStatus | 'off',
  {tone: Tone; icon: IconName}
> = {
  searching: {tone: 'warn', icon: 'magnify'},
  following: {tone: 'good', icon: 'check-bold'},
  paused: {tone: 'info', icon: 'pause'},
  offTrack: {tone: 'bad', icon: 'swap-vertical-bold'},
  off: {tone: 'neutral', icon: 'microphone-off'},
};
