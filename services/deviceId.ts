import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

const DEVICE_ID_LENGTH = 12;

/**
 * The id is kept in the cache directory, which backups omit, so a restored phone never shares
 * another's id. When the system clears the cache, the new id acts as one more device.
 */
export async function readDeviceId(): Promise<string> {
  const file = new File(Paths.cache, 'device-id');
  if (file.exists && file.size === DEVICE_ID_LENGTH) return file.text();
  const deviceId = randomUUID().slice(-DEVICE_ID_LENGTH);
  file.write(deviceId);
  return deviceId;
}
