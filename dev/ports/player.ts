import type {Player} from '../../src/ports/Player';

/** The reciter's pack is served at the site's root. */
export function createPlayer(): Player {
  let context: AudioContext | undefined;
  let current: AudioBufferSourceNode | undefined;

  function stop(): void {
    if (current?.buffer) {
      current.stop();
    }
    current = undefined;
  }

  return {
    stop,
    async readText(file) {
      const response = await fetch(`/${file}`);
      return response.ok ? response.text() : null;
    },
    async play(file, fromSeconds, toSeconds) {
      stop();
      context ??= new AudioContext();
      const source = (current = context.createBufferSource());
      const response = await fetch(`/${file}`);
      source.buffer = await context.decodeAudioData(
        await response.arrayBuffer(),
      );
      if (source === current) {
        source.connect(context.destination);
        source.start(0, fromSeconds, toSeconds - fromSeconds);
        await new Promise(resolve => source.addEventListener('ended', resolve));
      }
    },
  };
}
