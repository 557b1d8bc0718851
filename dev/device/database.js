import {proxy, wrap} from 'comlink';
import {needRoom} from './conditions';

const worker = wrap(
  new Worker(new URL('./sqlite.worker.js', import.meta.url), {type: 'module'}),
);

/** Resolves once this tab has the database. Calls `onTaken` if it has to wait. */
export const claimDatabase = onTaken => worker.claim(proxy(onTaken));

export const database = {
  open: async () => {
    const connection = await worker.open();
    return {
      all: (sql, params) => connection.all(sql, params),
      batch: async statements => {
        if (statements.some(({sql}) => !sql.startsWith('DELETE'))) {
          needRoom();
        }
        await connection.batch(statements);
      },
    };
  },
};
