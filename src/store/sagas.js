import {call, fork, setContext} from 'redux-saga/effects';
import categorySaga from './categories/categorySaga';
import formSaga from './forms/formSaga';
import importingSaga from './importing/importingSaga';
import librarySaga from './library/librarySaga';
import pageSaga from './pages/pageSaga';
import proofSaga from './proofs/proofSaga';
import editorSaga from './editor/editorSaga';
import signatureSaga from './signatures/signatureSaga';
import sharingSaga from './sharing/sharingSaga';
import searchSaga from './search/searchSaga';
import backupSaga from './backup/backupSaga';
import startupSaga, {openUntilReady} from './startup/startupSaga';

const FEATURES = [
  categorySaga,
  formSaga,
  importingSaga,
  librarySaga,
  pageSaga,
  proofSaga,
  editorSaga,
  signatureSaga,
  sharingSaga,
  searchSaga,
  backupSaga,
];

export default function* rootSaga(openServices) {
  const services = yield call(openUntilReady, openServices);
  yield setContext({services});
  for (const feature of FEATURES) {
    yield fork(feature);
  }
  yield call(startupSaga, services);
}
