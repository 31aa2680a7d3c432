import type { Services } from '@/services/Services';
import { createStores } from '@/stores/createStores';

/** Returns the stores as they are after a launch. A second call simulates a restart. */
export async function loadStores(services: Services) {
  const stores = createStores(services);
  await stores.loadPersistedState();
  return stores;
}
