import {loadForm, unwatchForm, watchForm} from './formAction';

const withWatchers = ({...state}, formId, change) => {
  const watchers = (state[formId]?.watchers ?? 0) + change;
  state[formId] = {...state[formId], watchers};
  if (!watchers) {
    delete state[formId];
  }
  return state;
};

const ifWatched = (state, formId, changes) =>
  state[formId] ? {...state, [formId]: {...state[formId], ...changes}} : state;

/** The forms that some screen is showing, by id. */
export default (state = {}, {type, payload, meta}) => {
  switch (type) {
    case watchForm.type:
      return withWatchers(state, payload, 1);
    case unwatchForm.type:
      return withWatchers(state, payload, -1);
    case loadForm.success.type:
      return ifWatched(state, meta, {form: payload, error: null});
    case loadForm.error.type:
      return ifWatched(state, meta, {form: null, error: payload});
    default:
      return state;
  }
};
