import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';

const archiveOf = (version: string) => join(import.meta.dirname, 'stores', `${version}.tar.br`);

/** The embedded store's own files, which a newer PGlite might not open although it would restore a backup. */
export function packStore(dataDir: string, version: string) {
  const tar = execFileSync('tar', ['-C', dataDir, '-cf', '-', 'postgres'], { maxBuffer: 2 ** 28 });
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
  writeFileSync(archiveOf(version), brotliCompressSync(tar, { params }));
}

export function unpackStore(version: string, dataDir: string) {
  execFileSync('tar', ['-C', dataDir, '-xf', '-'], {
    input: brotliDecompressSync(readFileSync(archiveOf(version))),
  });
}
