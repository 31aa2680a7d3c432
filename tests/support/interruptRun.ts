import type { TestServices } from './createTestServices';

/**
 * A `failure` rejects one call. After a `crash` no call settles, and a batch is half written.
 * An interrupted file write has deleted its target, as a move with `overwrite` does first.
 */
export type Interruption = 'failure' | 'crash';

/** Interrupts the storage or file call at `callIndex` of `run`. Returns whether `run` reached it. */
export async function interruptRun(
  services: TestServices,
  interruption: Interruption,
  callIndex: number,
  run: (services: TestServices) => Promise<unknown>,
) {
  const crash = Promise.withResolvers<void>();
  let callCount = 0;

  async function interruptCall(methodName: string, method: Method, parameters: unknown[]) {
    const index = callCount++;
    if (index === callIndex && FILE_WRITE_METHODS.includes(methodName))
      await services.files.deleteFile(
        String(parameters[methodName === 'copyExternalFile' ? 1 : 0]),
      );
    if (interruption === 'failure' && index === callIndex) throw new Error('Injected failure');
    if (interruption === 'failure' || index < callIndex) return method(...parameters);
    const [batch] = parameters;
    if (index === callIndex && BATCH_WRITE_METHODS.includes(methodName) && Array.isArray(batch))
      await method(batch.slice(0, Math.floor(batch.length / 2)));
    return new Promise(() => crash.resolve());
  }

  function interceptMethods<Service extends object>(service: Service): Service {
    const methods = Object.entries(service).map(([name, method]) => [
      name,
      (...parameters: unknown[]) => interruptCall(name, method, parameters),
    ]);
    return Object.fromEntries(methods);
  }

  const files = interceptMethods(services.files);
  const keyValueStorage = interceptMethods(services.keyValueStorage);
  await Promise.race([run({ ...services, files, keyValueStorage }), crash.promise]);
  return callCount > callIndex;
}

type Method = (...parameters: unknown[]) => Promise<unknown>;

const BATCH_WRITE_METHODS = ['setItems', 'removeItems'];
const FILE_WRITE_METHODS = ['writeFile', 'writeFileInParts', 'copyExternalFile'];
