import {AudioManager, type SessionOptions} from 'react-native-audio-api';

/** iOS has one audio session, which the microphone and the player take in turn. */
export interface AudioSession {
  /** Rejects during a call. Gives the function that hands the session back. */
  claim(options: SessionOptions): Promise<() => Promise<void>>;
}

export function createAudioSession(): AudioSession {
  let claims = 0;
  return {
    async claim(options) {
      const claim = ++claims;
      AudioManager.setAudioSessionOptions(options);
      await AudioManager.setAudioSessionActivity(true);
      return async () => {
        // A player that is winding down must not silence the microphone that followed it.
        if (claim === claims) {
          // iOS reports an error while audio is still draining, and deactivates all the same.
          await AudioManager.setAudioSessionActivity(false).catch(() => {});
        }
      };
    },
  };
}
