import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const HASH_BYTES = 16;

/** No command nests this deep, and a malformed one must not exhaust the stack. */
const MAX_DEPTH = 32;

function canonical(value: unknown, depth: number): string {
  if (typeof value !== 'object' || value === null) return JSON.stringify(value) ?? 'null';
  if (depth > MAX_DEPTH) return '…';
  let text = '';
  if (Array.isArray(value)) {
    for (const item of value) text += `${canonical(item, depth + 1)},`;
    return `[${text}]`;
  }
  for (const key of Object.keys(value).sort()) {
    const field: unknown = Reflect.get(value, key);
    if (field !== undefined) text += `${key.length}:${key}${canonical(field, depth + 1)},`;
  }
  return `{${text}}`;
}

/** Equal for equal JSON, in whatever order its keys come. */
export function contentHash(content: unknown): string {
  return bytesToHex(sha256(utf8ToBytes(canonical(content, 0))).subarray(0, HASH_BYTES));
}
