import {categoryQueries} from './categories';
import {formQueries} from './forms';
import {libraryQueries} from './library';
import {annotationQueries, signatureQueries} from './marks';
import {migrate} from './migrations';
import {pageQueries, stagedPageQueries} from './pages';
import {attachmentQueries, predictionQueries, proofLinkQueries} from './proofs';
import {searchQueries} from './search';
import {upkeepQueries} from './upkeep';

export const openDatabase = async database => {
  const connection = await database.open();
  await connection.all('PRAGMA foreign_keys = ON');
  // Deleted text is overwritten, not left in the file's free pages.
  await connection.all('PRAGMA secure_delete = ON');
  // Android gives SQLite no folder for temporary files.
  await connection.all('PRAGMA temp_store = MEMORY');
  await migrate(connection);

  return {
    /** Commits statements as one. Lists may nest, and false ones are skipped. */
    write: async statements => {
      const batch = [statements].flat(Infinity).filter(Boolean);
      if (batch.length) {
        await connection.batch(batch);
      }
    },
    forms: formQueries(connection),
    pages: pageQueries(connection),
    stagedPages: stagedPageQueries(connection),
    annotations: annotationQueries(connection),
    signatures: signatureQueries(connection),
    predictions: predictionQueries(connection),
    attachments: attachmentQueries(connection),
    proofLinks: proofLinkQueries(connection),
    categories: categoryQueries(connection),
    library: libraryQueries(connection),
    search: searchQueries(connection),
    upkeep: upkeepQueries(connection),
  };
};
