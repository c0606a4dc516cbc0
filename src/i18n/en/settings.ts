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
  aboutDetail: 'Privacy, licence and credits',
};
