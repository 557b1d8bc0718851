const PATHS = `
  SELECT sourcePath AS path FROM Page
  UNION ALL SELECT sourcePath FROM StagedPage
  UNION ALL SELECT path FROM Attachment
  UNION ALL SELECT pngPath FROM Signature`;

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
      'DELETE FROM Form',
      'DELETE FROM FormTally',
      'DELETE FROM StagedPage',
      'DELETE FROM Signature',
      'DELETE FROM Category WHERE NOT builtIn',
      "INSERT INTO SearchIndex (SearchIndex) VALUES ('rebuild')",
    ].map(sql => ({sql, params: []})),

  /** Gives free pages back to the device. */
  shrink: () => connection.all('VACUUM'),
});
