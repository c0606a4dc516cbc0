export default {
  subtitle: 'Lay the phone down.\nIt follows the imam.',
  start: 'Start listening',
  opensAt: {
    tarawih: 'Resumes the tarawih khatma at {{ayah}}.',
    qiyam: 'Resumes the qiyam khatma at {{ayah}}.',
    nowhere: 'Lock a khatma to resume it night after night.',
  },
  recent: 'Recent prayers',
  guide: {
    title: 'How it works',
    lay: {
      title: 'Lay the phone in front of you',
      detail: 'It finds the imam’s place from his first words.',
    },
    follow: {
      title: 'Pray as usual',
      detail:
        'Words turn green and pages turn by themselves. It never makes a sound.',
    },
    review: {
      title: 'Stop after the last salam',
      detail: 'The summary shows what was recited in each rak’ah.',
    },
  },
  rakahs_one: '{{count}} rak’ah',
  rakahs_other: '{{count}} rak’ahs',
  khatma: {
    names: {tarawih: 'Tarawih khatma', qiyam: 'Qiyam khatma'},
    progress: 'Khatma progress',
    lock: 'Lock this khatma',
    locked: 'Locked',
    unlocked: 'Lock',
    completions_one: 'Completed once',
    completions_other: 'Completed {{count}} times',
    setPosition: 'Set the position',
    setPositionHelp: 'Choose the ayah where the imam will begin.',
    ayah: 'Ayah',
    juz: 'Juz',
    resumesAt: 'The khatma resumes at',
    stayedAt: 'The khatma stayed at',
    beginsAgainAt: 'The next one begins at',
    completed: 'The khatma is complete. May Allah accept it.',
    jumped:
      'The imam began at {{began}}, not at {{expected}}. The khatma has followed him.',
    reached: 'The khatma reached',
    redo: 'Redo',
  },
  status: {
    searching: 'Searching',
    following: 'Following',
    paused: 'Paused',
    offTrack: 'Off-track',
    off: 'Not listening',
  },
  live: {
    title: 'Prayer',
    rakah: 'Rak’ah {{rakah}}',
    place: 'Rak’ah {{rakah}} · juz {{juz}} · page {{page}}',
    wentOn: 'He went on at ayah {{ayah}}',
    wentTo: 'He went to {{ayah}}',
    passedOver: 'Passed over {{passage}}',
    sajda: 'An ayah of prostration',
    shared: 'Finding his place',
    sharedHelp: 'A few more words will settle his place.',
    starting: 'Getting ready to listen',
    waiting: 'Listening for the imam',
    waitingHelp: 'His page opens by itself after a few words.',
    stop: 'Hold to stop',
    unsaved: 'Storage is full',
  },
  hearing: {
    off: 'Microphone off',
    quiet: 'Waiting for a voice',
    faint: 'Move the phone nearer the speaker',
    good: 'Hearing well',
    loud: 'Too loud. Move the phone away a little',
  },
  problems: {
    denied: {
      title: 'Masma can’t use the microphone',
      message:
        'Allow the microphone in your phone’s settings. You can still read the mushaf.',
    },
    missing: {
      title: 'No microphone was found',
      message:
        'Connect one, and listening starts by itself. You can still read the mushaf.',
    },
    busy: {
      title: 'The microphone is in use',
      message:
        'A call, an alarm or another app has it. Listening resumes by itself.',
    },
    mute: {
      title: 'The microphone gives no sound',
      message:
        'Masma is restarting it. If this lasts, check that it isn’t muted.',
    },
    model: {
      title: 'The listening model won’t load',
      message:
        'Close other apps to free some memory, then try again. You can still read the mushaf.',
    },
    openSettings: 'Open settings',
  },
  summary: {
    title: 'Prayer summary',
    figures: {rakahs: 'Rak’ahs', ayahs: 'Ayahs', slips: 'Slips'},
    fatihaComplete: 'Al-Fatihah complete',
    fatihaPartial: 'Al-Fatihah not heard in full',
    joinedLate: 'Joined late',
    silent: 'Recited silently',
    skipped: 'Skipped {{passage}}',
    slid: 'Went from {{at}} to {{wentTo}}',
    returned: '{{slip}}, then returned',
    passedOver: 'Passed over {{passage}}',
    recovered:
      'The app was closed during this prayer. It is saved up to the last ayah heard.',
    empty: 'No recitation was heard',
    emptyHelp:
      'Next time, lay the phone nearer the imam or a loudspeaker, with its microphone uncovered.',
  },
};
