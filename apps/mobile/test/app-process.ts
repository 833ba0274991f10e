import type { DatabaseConnection } from '@guide/replica/sqlite';
import type { PlatformServices } from '../src/platform/platform-services';

/**
 * Wraps `deviceServices` for one launch of the app. After `kill`, as after process termination, no
 * call reaches the device, no pending call settles, no listener runs, and SQLite rolls back open
 * transactions.
 */
export function createAppProcess(deviceServices: PlatformServices) {
  const connections: DatabaseConnection[] = [];
  const subscriptions: (() => void)[] = [];
  const suspendForever = () => new Promise<never>(() => undefined);
  let isKilled = false;

  function trackSubscription<TResult>(result: TResult): TResult {
    if (typeof result === 'function') subscriptions.push(result as () => void);
    return result;
  }

  function bindService<TService extends object>(service: TService): TService {
    return new Proxy(service, {
      get(target, key) {
        const property: unknown = Reflect.get(target, key);
        if (typeof property === 'object' && property !== null) return bindService(property);
        if (typeof property !== 'function') return property;
        return (...parameters: unknown[]) => {
          if (isKilled) return suspendForever();
          const result: unknown = property.apply(target, parameters);
          if (!(result instanceof Promise)) return trackSubscription(result);
          return result.then(trackSubscription).finally(() => isKilled && suspendForever());
        };
      },
    });
  }

  async function openConnection(databaseName: string): Promise<DatabaseConnection> {
    const connection = await deviceServices.databases.openConnection(databaseName);
    connections.push(connection);
    // Tests simulate no power loss, so fsync is disabled. A corrupt file fails at a later query.
    await connection.executeScript('PRAGMA synchronous = OFF').catch(() => undefined);
    return bindService(connection);
  }

  const platformServices: PlatformServices = {
    ...bindService({
      ...deviceServices,
      databases: { ...deviceServices.databases, openConnection },
    }),
    clock: deviceServices.clock,
  };

  return {
    platformServices,
    async kill(): Promise<void> {
      isKilled = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await Promise.all(connections.map((connection) => connection.closeConnection()));
    },
  };
}
