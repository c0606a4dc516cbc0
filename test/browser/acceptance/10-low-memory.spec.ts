import {expect, test} from '../backend';

test('10. Low-memory device: on 3 GB the engine is ineligible', async ({
  app,
  page,
  backend,
}) => {
  await app.open({memoryGb: 3, network: 'wifi', backend: 'real'});
  await app.press('Settings');
  await expect(page.getByText('Not for this phone')).toBeVisible();
  await expect(page.getByText('The engine needs 4 GB of memory')).toBeVisible();
  expect(backend.requests).toEqual([]);
});
