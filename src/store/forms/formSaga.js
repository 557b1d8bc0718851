import {all, call, select, takeEvery} from 'redux-saga/effects';
import {ask, keepFresh} from '../requests';
import {dataChanged} from '../startup/startupAction';
import * as actions from './formAction';
import {selectWatchedIds} from './formSelector';

const load = formId => ask(actions.loadForm, formId);

function* refresh() {
  yield all((yield select(selectWatchedIds)).map(load));
}

export default function* formSaga() {
  yield takeEvery(actions.watchForm.type, ({payload}) => load(payload));
  yield call(keepFresh, dataChanged, refresh);
}
