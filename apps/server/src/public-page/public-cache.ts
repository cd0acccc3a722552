import type { Language } from '@trace/domain/locales/languages';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/database.ts';
import { onBehalfOf } from '../database/turns.ts';
import { fewAtOnce } from '../http/few-at-once.ts';
import { RecentWrites } from '../sync/recent-writes.ts';
import { publicPage } from './public-page.ts';
import { readPublicStory, type PublicStory } from './public-story.ts';

/**
 * How long a page is cached, here and in browsers. A write by this process that affects the page drops it
 * from this cache at once.
 */
export const PUBLIC_PAGE_SECONDS = 60;
const MOST_LOTS = 2000;

interface CachedStory {
  story: PublicStory;
  holder: string;
  /** When the reading began, by `performance.now()`. */
  readAt: number;
  pages: Map<string, string>;
}

type Served = Pick<PublicStory, 'isVoid' | 'isSettled'> & { html: string };

const oneAtOnce = fewAtOnce(1);

/**
 * Reads one lot's story at a time for each holder. A silo's trace is slow to walk, and must not hold up other
 * holders' labels.
 */
async function readInTurn(db: Database, lotId: string): ReturnType<typeof readPublicStory> {
  const { rows } = await sql<{ holder: string | null }>`select lot_holder(${lotId}) as holder`.execute(db);
  const holder = rows[0]?.holder;
  if (!holder) return undefined;
  return oneAtOnce(holder, () => onBehalfOf(`labels of ${holder}`, () => readPublicStory(db, lotId)));
}

/** A product's label is scanned by many people at once, and its trace is walked for one of them. */
export function cachedPublicPages(
  db: Database,
  recentWrites: RecentWrites,
): (lotId: string, language: Language) => Promise<Served | undefined> {
  const cache = new LRUCache<string, CachedStory>({
    max: MOST_LOTS,
    ttl: PUBLIC_PAGE_SECONDS * 1000,
    ignoreFetchAbort: true,
    async fetchMethod(lotId) {
      const readAt = performance.now();
      const found = await readInTurn(db, lotId);
      return found && { ...found, readAt, pages: new Map() };
    },
  });

  return async (lotId, language) => {
    const known = cache.peek(lotId);
    if (known && recentWrites.concern(lotId, known.holder, known.readAt)) cache.delete(lotId);
    const told = await cache.fetch(lotId);
    if (!told) return undefined;
    const { story, pages } = told;
    const html = pages.get(language) ?? publicPage(language, story);
    pages.set(language, html);
    return { html, isVoid: story.isVoid, isSettled: story.isSettled };
  };
}
