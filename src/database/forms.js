import AppError from 'utils/AppError';
import {defineTable} from './table';

export const formQueries = connection => {
  const {select, rows} = defineTable(connection, 'Form', {
    plain: `id title issuer category status statusBeforeArchive dueDate notes
      suggestedTitle suggestedCategory pageCount ocrState readinessScore
      missingCount possibleCount fieldsToReview attachmentConfidence
      suggestedStatus checkedWith submittedAt createdAt updatedAt`,
    flags: `titleTyped detailsSaved signatureExpected signatureDetected
      signatureWaived`,
    json: 'scoreLines inkQuestion nextStep',
  });
  const ids = async (rest, params) =>
    (await select(rest, params, ['id'])).map(({id}) => id);

  return {
    ...rows,
    getOrRefuse: async id => {
      const form = await rows.get(id);
      if (!form) {
        throw new AppError('formGone');
      }
      return form;
    },
    allIds: () => ids('ORDER BY serial'),
    /** Forms changed since their last check, or checked by older rules. */
    idsCheckedBefore: rulesVersion =>
      ids('WHERE checkedWith < ?', [rulesVersion]),
  };
};
