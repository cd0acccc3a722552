// Opens one database as op-sqlite does, and runs the statements that sqlcipher.ts sends.
// Each piece of a message ends with a zero byte, and its first letter says what it is.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include "sqlite3.h"

static void put(char kind, const void *text) { printf("%c%s%c", kind, text ? (const char *)text : "", 0); }

int main(int count, char **given) {
  sqlite3 *db;
  sqlite3_stmt *statement = NULL;
  sqlite3_open_v2(given[1], &db, SQLITE_OPEN_READWRITE | SQLITE_OPEN_CREATE, NULL);
  if (count > 2) sqlite3_key_v2(db, "main", given[2], strlen(given[2]));

  char *piece = NULL;
  size_t size = 0;
  for (int place = 0, status = SQLITE_OK; getdelim(&piece, &size, 0, stdin) > 0;) {
    if (*piece == 'Q') status = sqlite3_prepare_v2(db, piece + 1, -1, &statement, NULL), place = 0;
    if (*piece == 'X' || status == SQLITE_OK) switch (*piece) {
      case 'T': sqlite3_bind_text(statement, ++place, piece + 1, -1, SQLITE_TRANSIENT); break;
      case 'I': sqlite3_bind_int64(statement, ++place, atoll(piece + 1)); break;
      case 'F': sqlite3_bind_double(statement, ++place, atof(piece + 1)); break;
      case 'N': ++place; break;
      case 'X':
        while (statement && (status = sqlite3_step(statement)) == SQLITE_ROW) {
          put('R', "");
          for (int column = 0; column < sqlite3_column_count(statement); column++) {
            put('C', sqlite3_column_name(statement, column));
            char kind = " IFTTN"[sqlite3_column_type(statement, column)];
            put(kind, sqlite3_column_text(statement, column));
          }
        }
        put(status == SQLITE_DONE ? 'D' : 'E', sqlite3_errmsg(db));
        sqlite3_finalize(statement);
        fflush(stdout);
    }
  }
  return sqlite3_close(db);
}
