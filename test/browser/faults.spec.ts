import type {Page} from '@playwright/test';
import fc from 'fast-check';
import {Script} from '../standins/script';
import {holdToStop, startListening} from './prayerScreens';
import {expect, test, type Masma} from './support';

const SEED = Number(process.env.MASMA_SEED ?? 1);
const STEPS = Number(process.env.MASMA_STEPS ?? 90);

const IN_FRONT = ':not([aria-hidden=true] *, [aria-disabled=true])';
const CONTROLS = `:is([role=button], [role=tab], [role=switch], [role=radio])${IN_FRONT}`;

/** Left to pure chance, few runs would get as far as a finished session. */
const ONWARD = /^(Prayer|Recite|Start.*|Hold to stop|End|Done|Back|Cancel)$/;
const ONLY_WHERE_IT_LISTENS = /^(Hold to stop|End|I’ve said it)/;

/** The names of the controls in front. With `tap`, it taps one of those that match, and names only that. */
function controls(page: Page, tap?: {matching: RegExp; choice: number}) {
  return page.evaluate(
    ([selector, wanted]) => {
      const root =
        [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
      const nameOf = (control: Element) =>
        control.ariaLabel ?? control.textContent!.replace(/\p{Co}/gu, '');
      const found = [...root.querySelectorAll<HTMLElement>(selector)].filter(
        control => wanted?.matching.test(nameOf(control)) ?? true,
      );
      const chosen = wanted && found[wanted.choice % found.length];
      chosen?.click();
      return (chosen ? [chosen] : found).map(nameOf);
    },
    [CONTROLS, tap] as const,
  );
}

function fillDisk(page: Page, writes: number) {
  return page.evaluate(left => {
    const {setItem} = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (this === localStorage && left-- > 0) {
        throw new Error('The disk is full');
      }
      setItem.call(this, key, value);
    };
  }, writes);
}

async function storedSessions(
  app: Masma,
): Promise<{id: string; state: string}[]> {
  return Object.entries(await app.stored())
    .filter(([key]) => /^(prayer|recitation)\//.test(key))
    .map(([, text]) => JSON.parse(text).data);
}

test('random taps and faults crash nothing, lose no session, orphan no audio and leave no microphone open', async ({
  app,
  page,
}) => {
  test.setTimeout(60_000 + 1000 * STEPS);
  const finished = new Set<string>();

  const tap = (matching: RegExp) => async (choice: number) => {
    const [name] = await controls(page, {matching, choice});
    if (name === 'Delete') {
      finished.clear();
    }
  };
  const acts: [weight: number, act: (choice: number) => Promise<unknown>][] = [
    [8, tap(ONWARD)],
    [4, tap(/^(?!العربية)/)],
    [
      6,
      async choice =>
        (await app.microphoneIsOpen()) &&
        app.say(
          new Script().recite(['1:1-4', '112:1-4', '67:1-2'][choice % 3]),
        ),
    ],
    [1, () => app.rotate()],
    [1, () => app.relaunch()],
    [1, choice => fillDisk(page, 1 + (choice % 5))],
    [1, choice => app.set({network: choice % 2 ? 'wifi' : 'offline'})],
    [
      1,
      async () => {
        await app.set({foreground: false});
        await expect.poll(() => app.microphoneIsOpen()).toBe(false);
        await app.set({foreground: true});
      },
    ],
  ];
  const step = fc.tuple(
    fc.oneof(
      ...acts.map(([weight, act]) => ({weight, arbitrary: fc.constant(act)})),
    ),
    fc.nat(),
  );

  await app.open({consent: 'agreed', sampled: true});
  // Where the taps lead depends on timing, so one session is finished beforehand.
  await startListening(app);
  await app.say(new Script().recite('67:1-2'));
  await holdToStop(app);
  finished.add((await storedSessions(app))[0].id);

  for (const [act, choice] of fc.sample(step, {
    seed: SEED,
    numRuns: STEPS,
    unbiased: true,
  })) {
    await act(choice);
    await expect(page.getByText('Something went wrong')).toHaveCount(0);
    await expect
      .poll(
        async () =>
          !(await app.microphoneIsOpen()) ||
          (await controls(page)).some(name => ONLY_WHERE_IT_LISTENS.test(name)),
      )
      .toBe(true);
    const ids = (await storedSessions(app))
      .filter(({state}) => state !== 'live')
      .map(({id}) => id);
    expect(ids).toEqual(expect.arrayContaining([...finished]));
    ids.forEach(id => finished.add(id));
  }

  await app.relaunch();
  await expect(async () => {
    const sessions = await storedSessions(app);
    const audio = await page.evaluate(() =>
      window.rehearsal.ports.files.list('recordings'),
    );
    expect(sessions.filter(({state}) => state === 'live')).toEqual([]);
    expect(sessions.map(({id}) => `${id}.pcm`)).toEqual(
      expect.arrayContaining(audio),
    );
  }).toPass({timeout: 15_000});
});
