export default {
  subtitle: 'Prayers and recitations,\nkept on this phone.',
  empty: 'Nothing yet: follow a prayer or recite.',
  none: {prayer: 'No prayers yet.', recitation: 'No recitations yet.'},
  begin: {
    prayer: 'Follow a prayer',
    prayerHelp: 'Its summary is kept here, rak’ah by rak’ah.',
    recitation: 'Recite from memory',
    recitationHelp: 'Its certificate and mistakes are kept here.',
  },
  failed: 'Your record can’t be read right now',
  failedHelp: 'Nothing has been removed.',
  filter: {
    label: 'Show',
    all: 'All',
    prayer: 'Prayers',
    recitation: 'Recitations',
  },
  edit: 'Edit the list',
  stopEditing: 'Finish editing',
  checking: 'Checking…',
  mistakes_one: '{{count}} mistake',
  mistakes_other: '{{count}} mistakes',
  noMistakes: 'No mistakes',
  noScore: 'No score',
  review: {
    title: 'Go over your mistakes',
    detail: 'The most repeated come first.',
    none: 'No mistakes to go over',
    noneHelp: 'Words that you miss when reciting gather here.',
  },
  deletion: {
    label: 'Delete {{name}}',
    prayer: 'Delete this prayer?',
    recitation: 'Delete this recitation?',
    prayerHelp:
      'Its summary and any audio leave this phone for good. Your khatma stays where it is.',
    recitationHelp:
      'Its certificate, mistakes and audio leave this phone for good.',
  },
  unopenable: 'This session can’t be opened',
  unopenableHelp:
    'It was deleted, is damaged, or comes from a newer version of Masma. Your other sessions aren’t affected.',
  storage: {
    unsaved: 'Not saved yet',
    unsavedHelp:
      'The phone’s storage seems to be full. Free some space without closing Masma, and it saves by itself.',
    unreadable_one: '{{count}} saved item can’t be read',
    unreadable_other: '{{count}} saved items can’t be read',
    unreadableHelp:
      'Nothing has been removed, and everything else opens as usual.',
    newerHelp:
      'Some data comes from a newer version of Masma. Nothing has been removed: update the app to open everything.',
  },
};
