import {AudioManager, type SessionOptions} from 'react-native-audio-api';
import {createSerial} from '../src/services/serial';

/** iOS has one audio session, which the microphone and the player take in turn. */
export interface AudioSession {
  /** Rejects during a call. Gives the function that hands the session back. */
  claim(options: SessionOptions): Promise<() => Promise<void>>;
}

export function createAudioSession(): AudioSession {
  // The library runs these calls concurrently, and a late deactivation stops the recorder.
  const inTurn = createSerial();
  let claims = 0;

  async function release(claim: number): Promise<void> {
    // A player that is winding down must not silence the microphone that followed it.
    if (claim === claims) {
      // iOS reports an error while audio is still draining, and deactivates all the same.
      await AudioManager.setAudioSessionActivity(false).catch(() => {});
    }
  }

  return {
    claim: options =>
      inTurn(async () => {
        AudioManager.setAudioSessionOptions(options);
        await AudioManager.setAudioSessionActivity(true);
        const claim = ++claims;
        return () => inTurn(() => release(claim));
      }),
  };
}
