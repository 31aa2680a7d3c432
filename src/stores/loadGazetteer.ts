import { parseGazetteer, type Gazetteer } from '@/domain/gazetteer/gazetteerFormat';
import type { AssetService } from '@/services/Services';

const loadsByService = new WeakMap<AssetService, Promise<Gazetteer>>();

/** Reads the gazetteer on first use. A failed read is repeated by the next call. */
export function loadGazetteer(assets: AssetService): Promise<Gazetteer> {
  const load = loadsByService.get(assets) ?? assets.readAsset('gazetteer').then(parseGazetteer);
  loadsByService.set(assets, load);
  load.catch(() => loadsByService.delete(assets));
  return load;
}
