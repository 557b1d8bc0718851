const names = list => list.split(/\s+/).filter(Boolean);
const quoted = columns => columns.map(column => `"${column}"`).join(', ');

/**
 * Row access for one table. Reads run at once; writes only build statements,
 * which `db.write` commits together. Columns are listed by how they are stored:
 * `plain` as they are, `flags` as 0 or 1, `json` as JSON text.
 */
export const defineTable = (
  connection,
  table,
  {plain, flags = '', json = ''},
) => {
  const flagColumns = names(flags);
  const jsonColumns = names(json);
  const columns = [...names(plain), ...flagColumns, ...jsonColumns];

  const decode = stored => {
    const row = {...stored};
    for (const column of flagColumns) {
      if (typeof row[column] === 'number') {
        row[column] = row[column] === 1;
      }
    }
    for (const column of jsonColumns) {
      if (row[column]) {
        row[column] = JSON.parse(row[column]);
      }
    }
    return row;
  };

  const encode = (column, value) => {
    if (value === null) {
      return null;
    }
    if (jsonColumns.includes(column)) {
      return JSON.stringify(value);
    }
    return flagColumns.includes(column) ? Number(value) : value;
  };

  // Only our own column names reach the SQL, whatever keys a row carries.
  const valuesOf = row => {
    const given = columns.filter(column => row[column] !== undefined);
    return [given, given.map(column => encode(column, row[column]))];
  };

  const select = async (rest, params = [], wanted = columns) => {
    const sql = `SELECT ${quoted(wanted)} FROM ${table} ${rest}`;
    return (await connection.all(sql, params)).map(decode);
  };

  return {
    select,
    decode,
    rows: {
      columns,
      all: () => select('ORDER BY rowid'),
      get: async id => (await select('WHERE id = ?', [id]))[0] ?? null,
      insert: row => {
        const [given, params] = valuesOf(row);
        const slots = given.map(() => '?').join(', ');
        return {
          sql: `INSERT INTO ${table} (${quoted(given)}) VALUES (${slots})`,
          params,
        };
      },
      /** Rows that have the same columns, as one statement. */
      insertAll: list => {
        const [given] = valuesOf(list[0]);
        const slots = given.map((_, at) => `value ->> ${at}`).join(', ');
        return {
          sql: `INSERT INTO ${table} (${quoted(given)})
            SELECT ${slots} FROM json_each(?)`,
          params: [JSON.stringify(list.map(row => valuesOf(row)[1]))],
        };
      },
      update: (id, changes) => {
        const [given, params] = valuesOf(changes);
        const slots = given.map(column => `"${column}" = ?`).join(', ');
        return {
          sql: `UPDATE ${table} SET ${slots} WHERE id = ?`,
          params: [...params, id],
        };
      },
      remove: id => ({sql: `DELETE FROM ${table} WHERE id = ?`, params: [id]}),
      removeAll: list => ({
        sql: `DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`,
        params: [JSON.stringify(list.map(({id}) => id))],
      }),
    },
  };
};
