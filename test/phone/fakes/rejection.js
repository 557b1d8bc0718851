/** The error that JavaScript gets when native code rejects a promise. */
export const rejection = (code, message) =>
  Object.assign(new Error(message), {code});
