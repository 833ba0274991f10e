import type { Settings } from '../settings';
import { createKeyedHash } from './keyed-hash';

const INSTANCE_NAME_PREFIX = 'guide-server key=';

/** Returns the `application_name` of a running instance, which identifies its `CARD_ENCRYPTION_KEY`. */
export function getInstanceName({
  cardEncryptionKey,
}: Pick<Settings, 'cardEncryptionKey'>): string {
  const keyHash = createKeyedHash(cardEncryptionKey.toString('base64'), 'instance-name');
  return INSTANCE_NAME_PREFIX + keyHash.slice(0, 12);
}
