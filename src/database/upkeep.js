const PATHS = `
  SELECT sourcePath AS path FROM Page
  UNION ALL SELECT sourcePath FROM StagedPage
  UNION ALL SELECT path FROM Attachment
  UNION ALL SELECT pngPath FROM Signature`;

const tellIndexes = command =>
  ['HeadingIndex', 'SearchIndex'].map(
    index => `INSERT INTO ${index} (${index}, rank) VALUES (${command})`,
  );

export const upkeepQueries = connection => ({
  /** Those of the given stored paths that no row names. */
  unusedPaths: async paths => {
    const rows = await connection.all(
      `SELECT DISTINCT value FROM json_each(?)
      WHERE NOT EXISTS (SELECT 1 FROM (${PATHS}) WHERE path = value)`,
      [JSON.stringify(paths)],
    );
    return rows.map(({value}) => value);
  },

  /** Statements that leave the database as a fresh install has it. */
  removeEverything: () =>
    [
      // Wiping the indexes word by word is slow, and rebuilding them wipes all.
      ...tellIndexes("'secure-delete', 0"),
      'DELETE FROM Form',
      'DELETE FROM FormTally',
      'DELETE FROM StagedPage',
      'DELETE FROM Signature',
      'DELETE FROM Category WHERE NOT builtIn',
      ...tellIndexes("'rebuild', NULL"),
      ...tellIndexes("'secure-delete', 1"),
    ].map(sql => ({sql, params: []})),

  /** Gives free pages back to the device. */
  shrink: () => connection.all('VACUUM'),
});
