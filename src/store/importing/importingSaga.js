import {channel} from 'redux-saga';
import {call, getContext, takeEvery} from 'redux-saga/effects';
import {ask, keepFresh} from '../requests';
import {stagingChanged} from '../startup/startupAction';
import * as actions from './importingAction';

export default function* importingSaga() {
  const shares = channel();
  yield takeEvery(shares, function* ({files, done}) {
    done(yield call(ask, actions.receiveShare, files));
  });
  const {shareInbox} = yield getContext('services');
  shareInbox.subscribe(files => new Promise(done => shares.put({files, done})));

  yield call(keepFresh, stagingChanged, () => ask(actions.loadStaged));
}
