import {all, call, select, takeEvery} from 'redux-saga/effects';
import {ask, keepFresh, serve} from '../requests';
import {dataChanged} from '../startup/startupAction';
import * as actions from './formAction';
import * as controller from './formController';
import {selectWatchedIds} from './formSelector';

const load = formId => ask(actions.loadForm, formId);

function* refresh() {
  yield all((yield select(selectWatchedIds)).map(load));
}

export default function* formSaga() {
  yield serve(actions, controller);
  yield takeEvery(actions.watchForm.type, ({payload}) => load(payload));
  yield call(keepFresh, dataChanged, refresh);
}
