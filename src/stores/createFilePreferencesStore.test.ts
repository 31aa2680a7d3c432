import { createTestServices } from '@tests/support/createTestServices';
import { loadStores } from '@tests/support/launchStores';

import { MAX_RECENTLY_VIEWED_COUNT } from './createFilePreferencesStore';

/** Returns the file preferences that a restart reads after the views of `xrefs` in file "a". */
async function recordViews(xrefs: string[]) {
  const services = createTestServices();
  const { filePreferences } = await loadStores(services);
  for (const xref of xrefs) await filePreferences.getState().recordPersonView('a', xref);
  return (await loadStores(services)).filePreferences.getState().records;
}

test('stores each viewed person once, the most recent first', async () => {
  const records = await recordViews(['@I1@', '@I2@', '@I3@', '@I1@']);

  expect(records.get('a')?.recentlyViewedXrefs).toEqual(['@I1@', '@I3@', '@I2@']);
});

test('drops the oldest view above the maximum', async () => {
  const xrefs = Array.from({ length: MAX_RECENTLY_VIEWED_COUNT + 1 }, (_, index) => `@I${index}@`);

  const records = await recordViews(xrefs);

  expect(records.get('a')?.recentlyViewedXrefs).toEqual(xrefs.slice(1).reverse());
});
