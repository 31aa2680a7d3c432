import type { AssetName } from './Services';
import baseMap from '../../assets/map/baseMap.bin';
import gazetteer from '../../assets/map/gazetteer.bin';

/** Metro's id for each bundled asset. Importing an id reads nothing. */
export const ASSET_IDS: Readonly<Record<AssetName, number>> = { baseMap, gazetteer };
