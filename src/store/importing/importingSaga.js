import {channel} from 'redux-saga';
import {
  call,
  delay,
  getContext,
  race,
  take,
  takeEvery,
} from 'redux-saga/effects';
import {loadForm} from '../forms/formAction';
import {ask, keepFresh} from '../requests';
import {stagingChanged} from '../startup/startupAction';
import * as actions from './importingAction';

const LONGEST_HEAD_START_MS = 1000;

// Reading shares the thread, so the details screen gets to open first.
function* startReading() {
  const {reading} = yield getContext('services');
  yield race([take(loadForm.success.type), delay(LONGEST_HEAD_START_MS)]);
  yield delay(0);
  yield call(reading.wake);
}

export default function* importingSaga() {
  yield takeEvery(actions.addForms.success.type, startReading);

  const shares = channel();
  yield takeEvery(shares, function* ({files, done}) {
    done(yield call(ask, actions.receiveShare, files));
  });
  const {shareInbox} = yield getContext('services');
  shareInbox.subscribe(files => new Promise(done => shares.put({files, done})));

  yield call(keepFresh, stagingChanged, () => ask(actions.loadStaged));
}
