import {createDatabase} from '../../device/database';

/** react-native-nitro-sqlite's native object, over real SQLite. */
export const fakeSqlite = () => {
  const database = createDatabase();

  // The library keeps the message of an Error only, and SQLite's come from outside Jest's sandbox.
  const run = work =>
    database
      .open()
      .then(work)
      .catch(({message}) => {
        throw new Error(message);
      });

  // Params are first tried as a list of rows, which an empty list passes for.
  const toStatements = ({query, params}) =>
    (params?.every(Array.isArray) ? params : [params]).map(row => ({
      sql: query,
      params: row,
    }));

  const mustBeBindable = (params = []) => {
    if (params.includes(undefined)) {
      throw new Error('Cannot convert "undefined" to any type in variant');
    }
  };

  return {
    open: jest.fn(),
    executeAsync: async (_name, query, params) => {
      mustBeBindable(params);
      return {results: await run(({all}) => all(query, params))};
    },
    executeBatchAsync: async (_name, commands) => {
      const statements = commands.flatMap(toStatements);
      if (!statements.length) {
        throw new Error('No SQL batch commands provided');
      }
      statements.forEach(({params}) => mustBeBindable(params));
      await run(({batch}) => batch(statements));
      return {rowsAffected: 0};
    },
  };
};
