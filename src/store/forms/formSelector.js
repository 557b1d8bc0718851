const LOADING = {};

export const selectWatchedForm = (state, formId) =>
  state.forms[formId] ?? LOADING;

export const selectWatchedIds = state => Object.keys(state.forms);
