export default {
  consent: {
    title: 'Help it hear better?',
    onPhone:
      'Listening happens on your phone. Everything works if you decline.',
    sent: 'If you agree, recordings may be sent with their recognised text, ayahs, your phone’s model and a random ID, only to test and train Masma’s model.',
    voices: 'A prayer’s recording holds other people’s voices.',
    control:
      'About 1 phone in 20 is picked to send, over Wi-Fi. You can stop and delete in Settings.',
    parent: 'I am a parent, and my child’s sessions may be sent too',
    agree: 'I agree',
    decline: 'No, thanks',
  },
  appearance: 'Appearance',
  language: 'Language',
  theme: {title: 'Theme', paper: 'Paper', light: 'Light', dark: 'Dark'},
  orientation: {
    title: 'Orientation',
    auto: 'Auto',
    portrait: 'Portrait',
    landscape: 'Landscape',
  },
  translation: {
    title: 'English translation',
    detail: 'Tap an ayah in the mushaf to read its meaning.',
  },
  audio: {
    section: 'Storage',
    title: 'Delete recitation audio',
    detail: 'Frees {{size}}. Certificates stay.',
    confirmTitle: 'Delete the audio of your recitations?',
    confirmMessage:
      'It leaves this phone for good. Certificates and mistakes stay, and so does audio that is waiting to be checked.',
    deleted: 'The audio is deleted, and {{size}} is free again.',
    failed: 'Some audio couldn’t be deleted. Try again.',
  },
  help: {
    title: 'Help',
    detail: 'What the signs and colours mean',
    following: 'Following a prayer',
    statusesTitle: 'The sign over the page',
    statuses: {
      searching:
        'His place isn’t known yet, or the sound was lost. The page stays as it was.',
      following:
        'Words turn green as he says them. If he falls silent, the next four are shown large.',
      paused: 'A takbir was heard. The next ayah is marked.',
      offTrack:
        'He skipped or went elsewhere. The ayah that was due is red until he returns.',
    },
    coloursTitle: 'The colours when you recite',
    colours: {
      green: {title: 'Green', detail: 'Correct.'},
      red: {
        title: 'Red, with a solid line',
        detail: 'Wrong, left out or skipped.',
      },
      amber: {
        title: 'Amber, with a dashed line',
        detail: 'Said after a hint, which comes after 4 seconds of silence.',
      },
      grey: {
        title: 'Grey, with a dotted line',
        detail: 'Heard too poorly to judge, and left out of the score.',
      },
    },
  },
  aboutDetail: 'Privacy, licence and credits',
};
