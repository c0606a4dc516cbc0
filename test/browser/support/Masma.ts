import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {readFileSync} from 'node:fs';
import {basename} from 'node:path';
import {
  CONDITIONS_KEY,
  type Conditions,
} from '../../../dev/rehearsal/conditions';
import type {} from '../../../dev/rehearsal/createRehearsal';
import type {Frame} from '../../../src/model/audio/frame';
import {createConsent} from '../../../src/services/sharing/consent';
import {createDocuments, type Documents} from '../../../src/services/storage';
import {createSettings, type Preferences} from '../../../src/stores/settings';
import {FakeStorage} from '../../standins/storage';

export interface Launch
  extends
    Partial<Conditions>,
    Partial<Pick<Preferences, 'language' | 'theme'>> {
  /** `unasked` is a fresh install. */
  consent?: 'unasked' | 'declined' | 'agreed' | 'agreed with child';
  settings?: Partial<Preferences>;
  /** Writes what the phone holds before the first launch. */
  seed?(documents: Documents, storage: FakeStorage): Promise<unknown>;
}

interface Playing {
  /** Times real time. As fast as the app takes it in, unless given. */
  speed?: number;
}

/** No model is loaded, no engine is downloaded, and the audio's clock moves only with a script. */
const SCRIPTED: Partial<Conditions> = {
  microphone: 'still',
  recogniser: 'scripted',
  checker: 'scripted',
  backend: 'tiny',
  network: 'cellular',
};

const TABS = ['Mushaf', 'Prayer', 'Recite', 'Record'] as const;

async function storedItems({
  consent = 'declined',
  language = null,
  theme = 'paper',
  settings,
  sampled,
  seed,
}: Launch) {
  const storage = new FakeStorage();
  const documents = createDocuments(storage);
  await createSettings({documents, device: {language: 'en'}}).change({
    language,
    theme,
    ...settings,
  });
  if (consent !== 'unasked') {
    await createConsent({documents, random: () => (sampled ? 0 : 0.99)}).decide(
      {
        agreed: consent !== 'declined',
        childAgreed: consent === 'agreed with child',
      },
    );
  }
  await seed?.(documents, storage);
  await documents.flush();
  return [...storage.items];
}

/** The app in a page, and the rehearsal's handles on it. */
export class Masma {
  constructor(readonly page: Page) {}

  /** Installs and launches the app. Call it once; `relaunch` keeps what the app has stored. */
  async open(launch: Launch = {}) {
    await this.install(launch);
    await this.relaunch();
  }

  async install(launch: Launch) {
    await this.page.addInitScript(
      ({key, conditions, items}) => {
        if (
          location.protocol.startsWith('http') &&
          !sessionStorage.getItem(key)
        ) {
          sessionStorage.setItem(key, conditions);
          items.forEach(([name, value]) => localStorage.setItem(name, value));
        }
      },
      {
        key: CONDITIONS_KEY,
        conditions: JSON.stringify({...SCRIPTED, ...launch}),
        items: await storedItems(launch),
      },
    );
  }

  /** Kills the app and opens it again. */
  async relaunch() {
    await this.page.goto('/app.html');
    await this.page
      .locator('#app [role=button]')
      .first()
      .waitFor({state: 'attached'});
  }

  async tab(name: (typeof TABS)[number]) {
    await this.page.getByRole('tab').nth(TABS.indexOf(name)).click();
  }

  async press(name: string | RegExp) {
    await this.page.getByRole('button', {name, exact: true}).click();
  }

  /** Changing the microphone also takes it from the app, as a call does. */
  async set(conditions: Partial<Conditions>) {
    await this.page.evaluate(
      changes => window.rehearsal.conditions.setState(changes),
      conditions,
    );
  }

  async rotate() {
    const {width, height} = this.page.viewportSize()!;
    await this.page.setViewportSize({width: height, height: width});
  }

  /**
   * Waits until the app listens, and resolves when it has heard the script or ended the session.
   * The checker later hears `secondPass` in the same frames' places.
   */
  async say(
    script: {frames: Frame[]},
    {
      speed = Infinity,
      secondPass,
    }: Playing & {secondPass?: {frames: Frame[]}} = {},
  ) {
    await this.setSpeed(speed);
    await this.page.evaluate(
      ({live, checked}) => window.rehearsal.playScript('Script', live, checked),
      {live: script.frames, checked: secondPass?.frames},
    );
    await this.untilDrawn();
  }

  /** As `say`, with audio files. Launch with `recogniser: 'real'`. */
  async playFiles(paths: string[], {speed = Infinity}: Playing = {}) {
    await this.setSpeed(speed);
    await this.page.evaluate(
      files =>
        window.rehearsal.playFiles(
          files.map(({name, bytes}) => new File([bytes], name)),
          problem => {
            throw new Error(problem);
          },
        ),
      paths.map(path => ({
        name: basename(path),
        bytes: new Uint8Array(readFileSync(path)),
      })),
    );
    await this.untilDrawn();
  }

  microphoneIsOpen() {
    return this.page.evaluate(
      () => window.rehearsal.stage.store.getState().listening,
    );
  }

  /** What the app has asked of the system: the screen awake, the orientation, notifications. */
  system() {
    return this.page.evaluate(() => window.rehearsal.phone.store.getState());
  }

  uploadCalls() {
    return this.page.evaluate(() => window.rehearsal.uploads.calls);
  }

  stored(): Promise<Record<string, string>> {
    return this.page.evaluate(() => ({...localStorage}));
  }

  /** Keeps the second pass from starting, and gives the function that lets it. */
  async holdChecker() {
    const gate = await this.page.evaluateHandle(() => {
      const handle = {open() {}};
      window.rehearsal.checkerGate = new Promise<void>(
        resolve => (handle.open = resolve),
      );
      return handle;
    });
    return () => gate.evaluate(handle => handle.open());
  }

  /** Each WCAG A or AA rule that the screen breaks, with the elements that break it. */
  async accessibilityFaults() {
    const {violations} = await new AxeBuilder({page: this.page})
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      .setLegacyMode()
      .analyze();
    return violations.flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html}`),
    );
  }

  /** What was heard is drawn in the tasks that follow. */
  private untilDrawn() {
    return this.page.evaluate(async () => {
      await new Promise(resolve =>
        requestIdleCallback(resolve, {timeout: 1000}),
      );
    });
  }

  private setSpeed(times: number) {
    return this.page.evaluate(
      speed => window.rehearsal.stage.store.setState({speed}),
      times,
    );
  }
}
