import { DatabaseSync, type StatementSync } from 'node:sqlite';

/** All that a device's database holds at one moment. */
export interface Image {
  schema: string;
  tables: [name: string, rows: any[][]][];
}

/** A phone's SQLite database. It stays open from seed to seed, since preparing statements is most of the work. */
export class Storage {
  #database = new DatabaseSync(':memory:');
  #statements = new Map<string, StatementSync>();

  execute(text: string, values: any[] = []): any[] {
    if (!this.#statements.has(text)) this.#statements.set(text, this.#database.prepare(text));
    return this.#statements.get(text)!.all(...values);
  }

  /** What SQLite does when it opens a file whose writer was killed. */
  recover() {
    if (this.#database.isTransaction) this.execute('rollback');
  }

  save(): Image {
    const names = this.execute(`select name from sqlite_schema where type = 'table' order by name`);
    return {
      schema: this.#schema(),
      tables: names.map(({ name }) => [name, this.execute(`select * from ${name}`).map(Object.values)]),
    };
  }

  load({ schema, tables }: Image) {
    this.recover();
    if (schema !== this.#schema()) {
      this.#statements.clear();
      this.#database.close();
      this.#database = new DatabaseSync(':memory:');
      this.#database.exec(schema);
    }
    this.execute('begin');
    for (const [name, rows] of tables) {
      this.execute(`delete from ${name}`);
      for (const row of rows) this.execute(`insert into ${name} values (${row.map(() => '?').join()})`, row);
    }
    this.execute('commit');
  }

  #schema() {
    const parts = this.execute(
      `select sql from sqlite_schema where name not like 'sqlite%' order by type = 'table' desc, name`,
    );
    const [{ user_version }] = this.execute('select * from pragma_user_version');
    return [...parts.map(({ sql }) => sql), `pragma user_version = ${user_version}`].join(';');
  }
}
