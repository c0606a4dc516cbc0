import type {RecitationSetup} from '../../src/model/memorisation/session';
import {startServices} from '../../src/services/createServices';
import {settle} from '../standins/microphone';
import {createFakePorts, type FakePorts} from '../standins/ports';
import type {Script} from '../standins/script';
import {segment} from '../standins/sessions';

/** Lets all work end that waits on nothing but the fakes. */
export const rest = () => settle(20_000);

export async function portsWithEngine() {
  const ports = createFakePorts();
  await ports.backend.engine.publish(new Uint8Array(100));
  return ports;
}

/** The whole app but its screens. */
export async function launch(ports: FakePorts = createFakePorts()) {
  const services = await startServices(ports);
  await rest();

  async function say(script: Script) {
    ports.recogniser.play(script.frames);
    await ports.microphone.play(script.seconds);
  }
  function begin(passage: string, setup: Partial<RecitationSetup> = {}) {
    services.recitation.choose({...segment(passage), ...setup});
    return services.recitation.start();
  }
  const stored = async (id: string) =>
    (await services.records.get('recitation', id))!;
  const listed = () => services.records.entries('recitation');

  return {...services, ...ports, say, begin, stored, listed};
}
