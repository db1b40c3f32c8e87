import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { stringify } from 'safe-stable-stringify';

/** The SHA-256 of `value` as JSON with sorted keys, in hexadecimal. */
export function hashJson(value: object): string {
  return bytesToHex(sha256(utf8ToBytes(stringify(value))));
}
