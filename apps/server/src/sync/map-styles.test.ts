import { expect, test } from 'vitest';
import { readConfig } from '../config.ts';
import { mapOrigins, mapStyles } from './map-styles.ts';

test('areas are downloaded only where there are tiles and the operator allows it', () => {
  const downloads = (env: NodeJS.ProcessEnv) => mapStyles(readConfig(env)).downloads;
  expect(downloads({ MAPTILER_KEY: 'key' })).toBeUndefined();
  expect(downloads({ MAP_DOWNLOADS: 'true' })).toBeUndefined();
  expect(downloads({ MAPTILER_KEY: 'key', MAP_DOWNLOADS: 'true' })).toBe(true);
  expect(mapOrigins(readConfig({ MAPTILER_KEY: 'key', MAP_DOWNLOADS: 'true' }))).toEqual([
    'https://api.maptiler.com',
  ]);
});
