// The SQLCipher source that op-sqlite builds into the phone app, compiled for this machine with the same options.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import type { DatabaseFile } from '@trace/device/storage/encrypted';

const SOURCE = join(import.meta.dirname, '../../node_modules/@op-engineering/op-sqlite/cpp/sqlcipher');
const OPTIONS = [
  '_GNU_SOURCE',
  'SQLITE_HAS_CODEC',
  'SQLITE_TEMP_STORE=3',
  'SQLITE_EXTRA_INIT=sqlcipher_extra_init',
  'SQLITE_EXTRA_SHUTDOWN=sqlcipher_extra_shutdown',
].map((option) => `-D${option}`);

export function compileSqlcipher(program: string) {
  const sources = [join(import.meta.dirname, 'sqlcipher.c'), join(SOURCE, 'sqlite3.c')];
  execFileSync('cc', [...OPTIONS, `-I${SOURCE}`, ...sources, '-o', program, '-lcrypto', '-lm']);
}

const pieceOf = (value: unknown) =>
  value === null
    ? 'N'
    : `${typeof value === 'string' ? 'T' : Number.isInteger(value) ? 'I' : 'F'}${value as string}`;

export function openSqlcipher(program: string, path: string, key?: string): DatabaseFile {
  const child = spawn(program, key ? [path, key] : [path], { stdio: ['pipe', 'pipe', 'ignore'] });
  const ended = once(child, 'exit');
  const output = child.stdout.setEncoding('utf8')[Symbol.asyncIterator]();
  const close = async () => void (child.stdin.end(), await ended);
  return {
    async execute(sql, parameters) {
      child.stdin.write([`Q${sql}`, ...parameters.map(pieceOf), 'X', ''].join('\0'));
      let answer = '';
      while (
        !answer.endsWith('\0') ||
        !'DE'.includes(answer[answer.lastIndexOf('\0', answer.length - 2) + 1])
      )
        answer += (await output.next()).value;
      const rows: Record<string, unknown>[] = [];
      let column = '';
      for (const piece of answer.split('\0').slice(0, -1)) {
        const [kind, text] = [piece[0], piece.slice(1)];
        if (kind === 'E') throw new Error(text);
        if (kind === 'R') rows.push({});
        if (kind === 'C') column = text;
        if ('IFTN'.includes(kind))
          rows.at(-1)![column] = kind === 'T' ? text : kind === 'N' ? null : Number(text);
      }
      return rows;
    },
    close,
    async remove() {
      await close();
      for (const ending of ['', '-journal']) rmSync(path + ending, { force: true });
    },
  };
}
