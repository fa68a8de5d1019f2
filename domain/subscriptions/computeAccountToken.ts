import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Returns the token that ties a store purchase to userId. The App Store requires a UUID. */
export function computeAccountToken(userId: string): string {
  const digest = bytesToHex(sha256(utf8ToBytes(`account-token:${userId}`)));
  return digest.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-4$3-8$4-$5');
}
