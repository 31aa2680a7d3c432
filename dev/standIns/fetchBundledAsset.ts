import { Asset } from 'expo-asset';

export async function fetchBundledAsset(assetId: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  return new Uint8Array(await response.arrayBuffer());
}
