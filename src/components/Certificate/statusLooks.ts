import type {WordStatus} from '../../model/memorisation/result';
import type {Tone} from '../../theme';
import type {IconName} from '../common';

/** How each colour of the page looks away from it. */
export const STATUS_LOOKS: Record<WordStatus, {tone: Tone; icon: IconName}> = {
  green: {tone: 'good', icon: 'check-circle-outline'},
  red: {tone: 'bad', icon: 'close-circle-outline'},
  amber: {tone: 'warn', icon: 'lightbulb-on-outline'},
  grey: {tone: 'neutral', icon: 'help-circle-outline'},
};
