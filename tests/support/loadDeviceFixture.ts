import { createTestServices } from './createTestServices';

interface DeviceFixture {
  storedValues: Record<string, string>;
  storedFiles: Record<string, string>;
}

/** Returns services that hold the data of a `device.json` of tests/fixtures. */
export function loadDeviceFixture({ storedValues, storedFiles }: DeviceFixture) {
  const services = createTestServices();
  for (const [key, value] of Object.entries(storedValues)) services.storedValues.set(key, value);
  for (const [path, text] of Object.entries(storedFiles))
    services.storedFiles.set(path, new TextEncoder().encode(text));
  return services;
}
