import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readBundledAsset(assetId: number): Promise<Uint8Array> {
  return (await loadBundledFile(assetId)).bytes();
}

export async function loadBundledFile(assetId: number): Promise<File> {
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`The asset with assetId ${assetId} has no localUri`);
  return new File(localUri);
}
