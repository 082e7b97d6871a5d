import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

/**
 * Creates a time-ordered UUID. Records that are made together then share index pages, on the
 * device and on the server, whereas each random UUID rewrites a page of its own.
 */
export function createId(): string {
  // Hermes has no global `crypto`, from which the library would take its random bytes.
  return v7({ random: getRandomValues(new Uint8Array(16)) });
}
