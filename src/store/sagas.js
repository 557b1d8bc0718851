import {call, fork, setContext} from 'redux-saga/effects';
import * as actions from './actions';
import * as controllers from './controllers';
import formSaga from './forms/formSaga';
import importingSaga from './importing/importingSaga';
import librarySaga from './library/librarySaga';
import {serve} from './requests';
import startupSaga, {openUntilReady} from './startup/startupSaga';

export default function* rootSaga(openServices) {
  const services = yield call(openUntilReady, openServices);
  yield setContext({services});
  yield serve(actions, controllers);
  yield fork(formSaga);
  yield fork(importingSaga);
  yield fork(librarySaga);
  yield call(startupSaga, services);
}
