// A JavaScript realm with only what a phone can be relied on to have. It is V8 with things taken away, since no
// Hermes that runs bytecode is published for this machine.
import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';

/** What Hermes lacks on one platform or both, or has gained too lately to count on. .oxlintrc.json forbids the same. */
const LACKING = {
  globalThis: 'WebAssembly SharedArrayBuffer Atomics FinalizationRegistry Iterator Temporal Float16Array',
  Intl: 'DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf',
  'Intl.NumberFormat.prototype': 'formatToParts formatRange',
  'Intl.DateTimeFormat.prototype': 'formatRange',
  Array: 'fromAsync',
  'Array.prototype': 'toSorted',
  'ArrayBuffer.prototype': 'transfer resize',
  Map: 'groupBy',
  Object: 'groupBy',
  Promise: 'try withResolvers',
  RegExp: 'escape',
  'Set.prototype': 'union intersection difference symmetricDifference isSubsetOf isSupersetOf isDisjointFrom',
  'String.prototype': 'isWellFormed toWellFormed',
  'Object.getPrototypeOf(Object.getPrototypeOf([].values()))':
    'map filter take drop flatMap reduce toArray forEach some every find',
};

/** What React Native and Expo add. There is no `crypto`, `Buffer`, `Worker`, `DOMParser` or `CompressionStream`. */
const ADDED = `console setTimeout clearTimeout setInterval clearInterval setImmediate queueMicrotask performance fetch
  URL URLSearchParams AbortController AbortSignal Blob TextEncoder atob btoa structuredClone`;

class Utf8Decoder extends TextDecoder {
  constructor(label = 'utf-8', options = {}) {
    if (!/^utf-?8$/i.test(label)) throw new RangeError(`Unknown encoding: ${label}`);
    super(label, options);
  }
}

/** Runs apps/app/src/testing/engine-entry.ts as Metro bundled it for Android. */
export function startEngine() {
  const realm = createContext({
    ...Object.fromEntries(ADDED.split(/\s+/).map((name) => [name, (globalThis as any)[name]])),
    TextDecoder: Utf8Decoder,
    navigator: { product: 'ReactNative' },
  });
  const inRealm = (code: string) => runInContext(code, realm);
  inRealm('var window = globalThis, self = globalThis, global = globalThis');
  // Bytes made by Node's encoder would not be the realm's own Uint8Array.
  inRealm(
    'TextEncoder = class extends TextEncoder { encode(text) { return new Uint8Array(super.encode(text)); } }',
  );
  for (const [owner, names] of Object.entries(LACKING))
    for (const name of names.split(' ')) inRealm(`delete ${owner}.${name}`);
  runInContext(readFileSync('apps/app/.expo/phones/engine.js', 'utf8'), realm, { filename: 'engine.js' });
  return {
    ...realm.engine,
    /** Copies of data as the realm's own objects. */
    own: (value: unknown) => inRealm('JSON.parse')(JSON.stringify(value)),
    ownBytes: (bytes: Uint8Array) => inRealm('Uint8Array').from(bytes),
  };
}
