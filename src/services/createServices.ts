import {createI18n} from '../i18n/createI18n';
import type {Ports} from '../ports';
import {createSettings} from '../stores/settings';
import {createChecks} from './checks';
import {createEngine} from './engine/engine';
import {createListening} from './listening';
import {createPrayer} from './prayer';
import {createKhatmas} from './prayer/khatmas';
import {createRecitation} from './recitation';
import {createRecordings} from './recording';
import {createRecitationAudio} from './recording/recitationAudio';
import {createRecords} from './records';
import {createConsent} from './sharing/consent';
import {createSharing} from './sharing/sharing';
import {createDocuments} from './storage';

export type Services = ReturnType<typeof createServices>;

function createServices(ports: Ports) {
  const {device, files, player, notifier, backend, random} = ports;
  const documents = createDocuments(ports.storage);
  const settings = createSettings({documents, device});
  const i18n = createI18n(device.language);
  settings.store.subscribe(({language}, before) => {
    if (language !== before.language) {
      i18n.changeLanguage(language ?? device.language);
    }
  });

  const listening = createListening(ports);
  const recordings = createRecordings(files);
  const records = createRecords({documents, recordings});
  const consent = createConsent({documents, random});
  const khatmas = createKhatmas({documents});
  const prayer = createPrayer({
    listening,
    records,
    recordings,
    khatmas,
    consent,
  });
  const sharing = createSharing({
    consent,
    records,
    recordings,
    listening,
    documents,
    device,
    client: backend?.uploads ?? null,
  });
  const engine = createEngine({
    listening,
    documents,
    files,
    device,
    source: backend?.engine ?? null,
  });
  const checks = createChecks({
    ...ports,
    engine,
    listening,
    records,
    recordings,
    i18n,
  });
  const recitation = createRecitation({
    documents,
    listening,
    records,
    recordings,
    checks,
  });

  return {
    device,
    player,
    notifier,
    documents,
    settings,
    i18n,
    listening,
    recordings,
    records,
    consent,
    khatmas,
    prayer,
    sharing,
    engine,
    checks,
    recitation,
    recitationAudio: createRecitationAudio({records, recordings}),
  };
}

async function load(services: Services): Promise<Services> {
  const {settings, consent, records, engine, sharing} = services;
  const {khatmas, prayer, recitation, checks} = services;
  await Promise.all([
    settings.load(),
    consent.load(),
    records.load(),
    khatmas.load(),
    engine.load(),
    recitation.load(),
  ]);
  // The queue is read before a prayer that was cut short is recovered, which may join it.
  await sharing.load();
  // Recovery reads the whole record, so the first screen does not wait for it.
  prayer.recover();
  checks.resume();
  recitation.recover();
  return services;
}

const started = new WeakMap<Ports, Promise<Services>>();

/**
 * Makes and loads the services once for a set of ports. Android may mount the
 * app again, or wake it without a screen, while they go on running.
 */
export function startServices(ports: Ports): Promise<Services> {
  const services = started.get(ports) ?? load(createServices(ports));
  started.set(ports, services);
  return services;
}
