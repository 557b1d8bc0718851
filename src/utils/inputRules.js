import {object, string} from 'yup';
import AppError from './AppError';
import {MAX_ISSUER_LENGTH, MAX_NAME_LENGTH, MAX_TITLE_LENGTH} from './limits';

// Screens and services check input with the same rules. Each message is an error code.

const line = (maxLength, tooLong) =>
  string()
    .transform(text =>
      text
        ?.normalize('NFC')
        .replace(/[\s\u200B]+/g, ' ')
        .trim(),
    )
    .test('length', tooLong, text => [...(text ?? '')].length <= maxLength);

export const detailsRules = object({
  title: line(MAX_TITLE_LENGTH, 'titleTooLong').required('titleMissing'),
  issuer: line(MAX_ISSUER_LENGTH, 'issuerTooLong')
    .transform(text => text || null)
    .nullable(),
  category: string().required(),
  dueDate: string().nullable(),
  notes: string().trim(),
});

/** The name of a category or the label of a signature. */
export const nameRules = object({
  name: line(MAX_NAME_LENGTH, 'nameTooLong').required('nameMissing'),
});

/** The tidied input, or an AppError for its first fault. */
export const checked = (rules, input) => {
  try {
    return rules.validateSync(input, {stripUnknown: true});
  } catch (error) {
    throw new AppError(error.message, {cause: error});
  }
};
