import {
  addForms,
  attachStaged,
  discardImport,
  gatherPages,
  loadStaged,
  openImport,
  receiveShare,
} from './importingAction';

const CLOSED = {visible: false, pages: [], arrangements: [], problems: []};

const arrived = (state, problems) => ({
  ...state,
  arriving: state.arriving - 1,
  problems: [...state.problems, ...problems],
  visible: state.visible || problems.length > 0,
});

export default (state = {...CLOSED, arriving: 0}, {type, payload}) => {
  switch (type) {
    case openImport.type:
      return {...state, visible: true};
    case loadStaged.success.type:
      return {
        ...state,
        ...payload,
        visible: state.visible || payload.pages.length > 0,
      };
    case gatherPages.request.type:
    case receiveShare.request.type:
      return {
        ...state,
        visible: true,
        arriving: state.arriving + 1,
        problems: type === gatherPages.request.type ? [] : state.problems,
      };
    case gatherPages.success.type:
    case receiveShare.success.type:
      return arrived(state, payload.refusals);
    case gatherPages.error.type:
    case receiveShare.error.type:
      return arrived(state, [{error: payload}]);
    case addForms.error.type:
      return {...state, problems: [{error: payload}]};
    case addForms.success.type:
    case attachStaged.success.type:
    case discardImport.success.type:
      return {...state, ...CLOSED};
    default:
      return state;
  }
};
