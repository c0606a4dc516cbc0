import {Script} from '../../standins/script';
import {expect, test} from '../backend';
import {chosen, score, startReciting} from '../reciteScreens';

test('10. With 3 GB of memory the engine is ineligible, and certificates are still issued', async ({
  app,
  page,
  backend,
}) => {
  await app.open({
    memoryGb: 3,
    network: 'wifi',
    backend: 'real',
    seed: chosen('112:1-4'),
  });
  await app.press('Settings');
  await expect(page.getByText('Not available on this phone')).toBeVisible();
  await expect(page.getByText('The engine needs 4 GB of memory')).toBeVisible();

  await app.press('Back');
  await startReciting(app);
  await app.say(new Script().pause(1).recite('112:1-4').pause(2));
  await expect(score(page)).toHaveText('100%');
  await expect(page.getByRole('status')).toContainText('Final');
  expect(backend.requests).toEqual([]);
});
