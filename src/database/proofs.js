import {defineTable} from './table';

const withFormList = ({select, rows}) => ({
  ...rows,
  ofForm: formId => select('WHERE formId = ? ORDER BY rowid', [formId]),
});

export const predictionQueries = connection =>
  withFormList(
    defineTable(connection, 'ProofPrediction', {
      plain: 'id formId kind likelihood triggerText state attachmentId',
      flags: 'hidden',
      json: 'evidence',
    }),
  );

export const attachmentQueries = connection =>
  withFormList(
    defineTable(connection, 'Attachment', {
      plain: 'id formId predictionId fileName path mime sizeBytes addedAt',
    }),
  );

/** Which files prove which items. The schema keeps each item's state in step. */
export const proofLinkQueries = connection => {
  const {select, rows} = defineTable(connection, 'ProofLink', {
    plain: 'predictionId attachmentId',
  });

  return {
    insert: rows.insert,
    ofForm: formId =>
      select(
        `WHERE attachmentId IN (SELECT id FROM Attachment WHERE formId = ?)
        ORDER BY rowid`,
        [formId],
      ),
    remove: ({predictionId, attachmentId}) => ({
      sql: 'DELETE FROM ProofLink WHERE predictionId = ? AND attachmentId = ?',
      params: [predictionId, attachmentId],
    }),
  };
};
