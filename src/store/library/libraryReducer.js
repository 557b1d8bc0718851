import {deleteForm} from '../forms/formAction';
import {addForms} from '../importing/importingAction';
import {
  chooseGroup,
  loadLibrary,
  recallGroup,
  showInPane,
  showMoreCards,
} from './libraryAction';

const CARDS_AT_A_TIME = 30;

const initial = {
  group: 'toComplete',
  limit: CARDS_AT_A_TIME,
  counts: null,
  cards: null,
  empty: false,
  error: null,
  paneFormId: null,
};

const inGroup = (state, group) =>
  group === state.group
    ? state
    : {...state, group, limit: CARDS_AT_A_TIME, cards: null};

// Every form is in some group, so no counts means no forms.
const loaded = (state, {counts, cards}) => {
  const empty = !Object.values(counts).some(Boolean);
  const paneFormId = empty ? null : state.paneFormId ?? cards[0]?.id;
  return {...state, counts, cards, empty, paneFormId, error: null};
};

export default (state = initial, {type, payload, meta}) => {
  switch (type) {
    case chooseGroup.request.type:
    case recallGroup.success.type:
      return inGroup(state, payload ?? state.group);
    case addForms.success.type:
      return inGroup(state, initial.group);
    case showMoreCards.type:
      return state.cards?.length === state.limit
        ? {...state, limit: state.limit + CARDS_AT_A_TIME}
        : state;
    case loadLibrary.success.type:
      return meta.group === state.group ? loaded(state, payload) : state;
    case loadLibrary.error.type:
      return {...state, error: payload};
    case showInPane.type:
      return {...state, paneFormId: payload};
    case deleteForm.success.type:
      return {...state, paneFormId: null};
    default:
      return state;
  }
};
