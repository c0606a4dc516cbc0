import {Student, wordAt} from '../model/memorisation/student';

/** Al-Ikhlas's third word, and what is said in its place. */
export const SLIP = wordAt('112:1:3');
export const WRONG = 'ررaحIمu';

export const firstAyahWithSlip = () =>
  new Student('112:1-4').slips('112:1', {3: WRONG});
export const ikhlasWithSlip = () => firstAyahWithSlip().recite('112:2-4');
