import type {
  AssetName,
  KeyValueStorage,
  OutputFile,
  PrintJob,
  Services,
  StoredDocument,
} from '@/services/Services';

import { computeSha256, createTestFileServices } from './createTestFileServices';
import { readMapAsset } from './readMapAsset';

export type TestServices = ReturnType<typeof createTestServices>;

/** In-memory services, with the state and the controls that tests need beside them. */
export function createTestServices() {
  const storedValues = new Map<string, string>();
  const sharedTexts: string[] = [];
  const copiedTexts: string[] = [];
  const sharedFiles: OutputFile[] = [];
  const openedDocuments: StoredDocument[] = [];
  const savedFiles: OutputFile[] = [];
  const printedJobs: PrintJob[] = [];
  const sharedPdfs: { job: PrintJob; fileName: string }[] = [];
  let currentDate = new Date(2026, 5, 15, 12);
  let deviceLocales = [new Intl.Locale('en-GB')];
  const localeListeners = new Set<() => void>();

  const services = {
    ...createTestFileServices(),
    keyValueStorage: createInMemoryStorage(storedValues),
    hashing: { computeSha256: async (bytes) => computeSha256(bytes) },
    sharing: {
      openDocument: async (document) => void openedDocuments.push(document),
      shareText: async (text) => void sharedTexts.push(text),
      copyText: async (text) => void copiedTexts.push(text),
      shareFile: async (file) => void sharedFiles.push(file),
      saveFile: async (file): Promise<string | null> => {
        savedFiles.push(file);
        return file.fileName;
      },
    },
    printing: {
      readFont: async () => 'FONT',
      renderPortrait: async ({ uri }) => `data:image/jpeg,${uri}`,
      printPdf: async (job) => void printedJobs.push(job),
      sharePdf: async (job, fileName) => void sharedPdfs.push({ job, fileName }),
    },
    assets: { readAsset: jest.fn(async (name: AssetName) => readMapAsset(name)) },
    haptics: { playLightImpact: jest.fn() },
    appearance: { setColorScheme: jest.fn() },
    locale: {
      getLanguageCodes: () => deviceLocales.map(({ language }) => language),
      getRegionCode: () => deviceLocales[0]?.region ?? null,
      subscribe(listener) {
        localeListeners.add(listener);
        return () => void localeListeners.delete(listener);
      },
    },
    clock: { getCurrentDate: () => currentDate },
  } satisfies Services;

  return {
    ...services,
    storedValues,
    sharedTexts,
    copiedTexts,
    sharedFiles,
    openedDocuments,
    savedFiles,
    printedJobs,
    sharedPdfs,
    setDeviceLocales(...tags: string[]) {
      deviceLocales = tags.map((tag) => new Intl.Locale(tag));
      localeListeners.forEach((listener) => listener());
    },
    setCurrentDate(date: Date) {
      currentDate = date;
    },
  };
}

/** Makes every call of a service's method reject, until the returned function is called. */
export function injectFailure<Service extends object>(service: Service, methodName: keyof Service) {
  const originalMethod = service[methodName];
  Object.assign(service, {
    [methodName]: () => Promise.reject(new Error(`Injected failure of ${String(methodName)}`)),
  });
  return function restoreMethod() {
    service[methodName] = originalMethod;
  };
}

function createInMemoryStorage(values: Map<string, string>): KeyValueStorage {
  return {
    getItems: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItems: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    removeItems: async (keys) => keys.forEach((key) => values.delete(key)),
    listKeys: async () => [...values.keys()],
  };
}
