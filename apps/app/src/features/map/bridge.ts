// What passes between a phone's screen and the web view that holds its map.
import type { CanvasProps } from './canvas/map-canvas';
import type { MapEvent } from './scene';

export type Drawn = Omit<CanvasProps, 'onEvent'>;

/**
 * The page sends `listening` each time that it has loaded. It has then lost all props, and must be sent them
 * again.
 */
export type PageMessage = { type: 'listening' } | { type: 'map'; data: MapEvent };

export const PROPS_EVENT = 'map-props';

/** A prop that is no longer given is named without a value, since JSON has no `undefined`. */
export type Change = [name: string, value?: unknown];

/** Remembers what a page has been sent, so that a GPS fix does not send every plot again. */
export class PropsSender {
  #sent = new Map<string, string | undefined>();

  /** The script that brings the page up to date, or nothing if it is. */
  scriptFor(props: Drawn): string | undefined {
    const now = new Map<string, string | undefined>(
      Object.entries(props).map(([name, value]) => [name, JSON.stringify(value)]),
    );
    const changes = [...new Set([...this.#sent.keys(), ...now.keys()])]
      .filter((name) => now.get(name) !== this.#sent.get(name))
      .map((name) => `["${name}",${now.get(name) ?? ''}]`);
    this.#sent = now;
    if (changes.length === 0) return undefined;
    return `dispatchEvent(new CustomEvent("${PROPS_EVENT}", { detail: [${changes.join()}] })); true;`;
  }
}
