import type {Device, Watched} from '../ports/Device';
import type {Listening} from './listening';

/**
 * Whether a large transfer may run: on Wi-Fi, where it costs the user nothing, and
 * while nothing is listening, which it could slow down.
 */
export function createTransferWindow(
  device: Device,
  listening: Pick<Listening, 'store'>,
): Watched<boolean> {
  const get = (): boolean =>
    device.network.get() === 'wifi' &&
    listening.store.getState().phase === 'idle';

  return {
    get,
    subscribe(onChange) {
      let open = get();
      const check = (): void => {
        if (open !== get()) {
          open = !open;
          onChange(open);
        }
      };
      const stops = [
        device.network.subscribe(check),
        listening.store.subscribe(check),
      ];
      return () => stops.forEach(stop => stop());
    },
  };
}
