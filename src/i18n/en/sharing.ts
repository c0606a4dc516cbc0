export default {
  title: 'Sharing recordings',
  notSetUp: {
    title: 'Sharing isn’t set up',
    detail: 'This copy of Masma has no server, so nothing leaves your phone.',
  },
  share: {
    title: 'Share my recordings',
    off: 'All audio stays on this phone.',
    sampled: 'This phone was picked to send. It does so over Wi-Fi.',
    notSampled:
      'About 1 phone in 20 is picked to send. This one wasn’t, so nothing leaves it.',
    confirmTitle: 'Share your recordings?',
    confirmMessage:
      'From now on your recordings may be sent, with the recognised text, the surah and ayahs, your phone’s model and a random install ID. They are used only to test and train Masma’s own model. A prayer’s recording holds other people’s voices too.',
    confirm: 'I agree',
  },
  child: {
    title: 'Share my child’s sessions',
    detail: 'Only a parent or guardian may turn this on.',
  },
  deletion: {
    title: 'Delete my sent recordings',
    nothing: 'Works even when sharing is off.',
    sent: '{{value}} sent',
    waiting: '{{value}} waiting',
    deleting: 'Deleting…',
    deleted: 'Deleted. The server holds nothing from this phone.',
    failedTitle: 'Your recordings weren’t deleted',
    failedMessage: 'Check your connection and try again.',
    confirmTitle: 'Delete your sent recordings?',
    confirmMessage:
      'Everything this phone has sent is removed from the server, and what is waiting is cancelled. Your sessions stay on this phone.',
  },
  engine: {
    title: 'Checking engine',
    progress: 'Engine download',
    share: '{{done}} of {{total}}',
    version: 'version {{version}}',
    absent: {
      title: 'The engine isn’t set up',
      detail:
        'This copy of Masma has no server to fetch it from. Certificates use the first check.',
    },
    memory: {
      title: 'Not available on this phone',
      detail:
        'The engine needs 4 GB of memory. You still get certificates, from the first check.',
    },
    wifi: {
      title: 'Waiting for Wi-Fi',
      detail:
        'The engine downloads once, over Wi-Fi. Until then certificates use the first check.',
    },
    downloading: {
      title: 'Downloading…',
      detail: 'It will check each recitation a second time, more closely.',
    },
    ready: {
      title: 'Ready',
      detail: 'It checks each recitation a second time, offline.',
    },
    failed: {
      title: 'The download failed',
      detail:
        'Masma tries again when you next open it. Until then certificates use the first check.',
    },
  },
};
