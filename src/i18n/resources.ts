import arAbout from './ar/about';
import arCommon from './ar/common';
import arMushaf from './ar/mushaf';
import arPrayer from './ar/prayer';
import arRecite from './ar/recite';
import arRecord from './ar/record';
import arSettings from './ar/settings';
import arSharing from './ar/sharing';
import enAbout from './en/about';
import enCommon from './en/common';
import enMushaf from './en/mushaf';
import enPrayer from './en/prayer';
import enRecite from './en/recite';
import enRecord from './en/record';
import enSettings from './en/settings';
import enSharing from './en/sharing';

/** One namespace for each area of the app. */
export const resources = {
  en: {
    about: enAbout,
    common: enCommon,
    mushaf: enMushaf,
    prayer: enPrayer,
    recite: enRecite,
    record: enRecord,
    settings: enSettings,
    sharing: enSharing,
  },
  ar: {
    about: arAbout,
    common: arCommon,
    mushaf: arMushaf,
    prayer: arPrayer,
    recite: arRecite,
    record: arRecord,
    settings: arSettings,
    sharing: arSharing,
  },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: (typeof resources)['en'];
  }
}
