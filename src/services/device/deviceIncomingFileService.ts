import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import type { ExternalFile, IncomingFileService } from '../FileService';

const LOCAL_FILE_URI = /^(content|file):/;
/** expo-sharing announces an Android SEND intent with this URL. */
const SHARE_INTENT_URL = /^[^:]+:\/\/expo-sharing$/;

export const deviceIncomingFileService: IncomingFileService = {
  // A SEND intent that recreates the activity has a payload, but no initial URL.
  getLaunchFile: async () => consumeFile(await Linking.getInitialURL()),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      const file = consumeFile(url);
      if (file) listener(file);
    });
    return () => subscription.remove();
  },
};

function consumeFile(url: string | null | undefined): ExternalFile | null {
  // On iOS, `getSharedPayloads` throws in an app without a share extension.
  const mayHavePayload = Platform.OS === 'android' && (!url || SHARE_INTENT_URL.test(url));
  const uri = mayHavePayload ? consumeSharedUri() : url;
  return uri && LOCAL_FILE_URI.test(uri) ? { uri, fileName: null } : null;
}

function consumeSharedUri(): string | undefined {
  const [payload] = getSharedPayloads();
  clearSharedPayloads();
  return payload?.value;
}
