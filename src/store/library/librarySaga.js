import {call, select, takeEvery} from 'redux-saga/effects';
import {addForms} from '../importing/importingAction';
import {ask, keepFresh} from '../requests';
import {dataChanged} from '../startup/startupAction';
import * as actions from './libraryAction';
import {selectLibrary} from './librarySelector';

function* refresh() {
  const {group, limit} = yield select(selectLibrary);
  yield call(ask, actions.loadLibrary, {group, limit});
}

export default function* librarySaga() {
  yield call(ask, actions.recallGroup);
  yield takeEvery(
    [
      actions.chooseGroup.request.type,
      actions.showMoreCards.type,
      addForms.success.type,
    ],
    refresh,
  );
  yield call(keepFresh, dataChanged, refresh);
}
