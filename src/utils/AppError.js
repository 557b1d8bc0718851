/**
 * A failure that we can explain. `code` names its words in localization/, and
 * `details` fills them in.
 */
export default class AppError extends Error {
  constructor(code, {cause, ...details} = {}) {
    super(code);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
    this.cause = cause;
  }
}
