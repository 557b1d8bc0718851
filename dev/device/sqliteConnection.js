/** The device's database connection over an open SQLite WASM database. */
export const connectionOver = database => {
  const run = (sql, params = []) =>
    database.selectObjects(sql, params.length ? params : undefined);

  return {
    all: async (sql, params) => run(sql, params),
    batch: async statements => {
      run('BEGIN');
      try {
        statements.forEach(({sql, params}) => run(sql, params));
        run('COMMIT');
      } catch (error) {
        try {
          run('ROLLBACK');
        } catch {
          // SQLite has rolled back by itself, as it does when the disk is full.
        }
        throw error;
      }
    },
  };
};
