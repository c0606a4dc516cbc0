export default {
  title: 'About Masma',
  version: 'Version {{version}}',
  summary:
    'Masma follows the imam on the mushaf page and tests your memorisation, offline. It uses the Hafs reading and the Madinah layout.',
  licence: {
    title: 'Licence',
    body: 'Masma and its models are free. You may share and adapt them, with credit, for any purpose that is not commercial, under the same licence. What is credited below keeps its own terms.',
  },
  credits: {
    title: 'Credits',
    parts: {
      text: {
        title: 'The Quran’s text and font',
        body: 'King Fahd Glorious Quran Printing Complex, Madinah. The text, its divisions and the copy it is checked against come by way of:',
      },
      meanings: {
        title: 'English meanings',
        body: 'Saheeh International, by way of:',
      },
      voices: {
        title: 'Voices',
        body: 'The models learned from reciters, volunteers and recorded noise, and the checking engine contains part of an open speech model. The model card in the source names every reciter and source.',
      },
      type: {
        title: 'Type and icons',
        body: 'The interface’s typefaces and icons are openly licensed.',
      },
      software: {
        title: 'Software',
        body: 'Built on open-source libraries, above all:',
      },
    },
  },
  privacy: {
    title: 'Privacy policy',
    summary: 'No accounts, ads, tracking or analytics.',
    parts: {
      microphone: {
        title: 'The microphone',
        body: 'It is on only while you follow a prayer, recite, or say a word again. It is released when you leave that screen or the app. Recognition runs on your phone.',
      },
      phone: {
        title: 'What stays on your phone',
        body: 'Your record, khatma and settings, and the audio of your recitations, which the second check needs. A prayer’s audio is saved only if this phone sends recordings, and only until it is sent. Audio is kept out of the system’s cloud backup, and deleting a session deletes its audio.',
      },
      sent: {
        title: 'What is sent, if you agree',
        body: 'About 1 consenting phone in 20 is picked at random, and Settings says whether yours is. It sends, over Wi-Fi, the sessions recorded after you agreed: the recording, the recognised text, the surahs and ayahs, the phone’s model and a random install ID. A prayer’s recording holds other people’s voices. If you decline, all audio stays on your phone and everything still works.',
      },
      use: {
        title: 'What it is used for',
        body: 'Only to test and train Masma’s own models. It is kept until you delete it. The server logs neither your install ID nor your IP address.',
      },
      children: {
        title: 'Children',
        body: 'A session marked as a child’s is sent only if a parent has also ticked the separate box.',
      },
      stopping: {
        title: 'Stopping and deleting',
        body: 'Turn sharing off in Settings at any time, which cancels whatever is waiting. “Delete my sent recordings” removes all that this phone has sent, even with sharing off. Use it before you uninstall: the install ID is the only link to your recordings, and it goes with the app.',
      },
      engine: {
        title: 'The checking engine',
        body: 'A phone with enough memory downloads it from Masma’s server, over Wi-Fi, and asks once at each launch whether there is a newer one. These requests carry no install ID. The app makes no other request.',
      },
    },
  },
};
