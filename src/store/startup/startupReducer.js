import {revised, start} from './startupAction';

const initial = {ready: false, error: null, revision: 0};

export default (state = initial, {type, payload}) => {
  switch (type) {
    case start.request.type:
      return initial;
    case start.success.type:
      return {...state, ready: true};
    case start.error.type:
      return {...state, error: payload};
    case revised.type:
      return {...state, revision: state.revision + 1};
    default:
      return state;
  }
};
