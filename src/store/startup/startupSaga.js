import {buffers, eventChannel} from 'redux-saga';
import {all, call, fork, put, take, takeEvery} from 'redux-saga/effects';
import {describeError} from 'localization/formats';
import {notify} from 'utils/notify';
import {keepFresh} from '../requests';
import {
  backgroundFailed,
  dataChanged,
  revised,
  stagingChanged,
  start,
} from './startupAction';

const ANNOUNCEMENTS = {
  changed: dataChanged,
  staged: stagingChanged,
  trouble: backgroundFailed,
};

/** Gives the services, letting the user try again for as long as they will not open. */
export function* openUntilReady(openServices) {
  while (true) {
    try {
      return yield call(openServices);
    } catch (error) {
      yield put(start.error(error));
      yield take(start.request.type);
    }
  }
}

function* inBackground(work) {
  try {
    yield call(work);
  } catch (error) {
    yield put(backgroundFailed(error));
  }
}

/** Relays the services' announcements, and takes up what the last run left undone. */
export default function* startupSaga({events, storage, forms, reading}) {
  const announcements = eventChannel(emit => {
    const relay = (name, payload) => emit(ANNOUNCEMENTS[name](payload));
    events.on('*', relay);
    return () => events.off('*', relay);
  }, buffers.expanding());

  yield takeEvery(announcements, function* (action) {
    yield put(action);
  });
  yield takeEvery(backgroundFailed.type, ({payload}) =>
    notify(describeError(payload)),
  );
  yield fork(keepFresh, dataChanged, function* () {
    yield put(revised());
  });
  yield put(start.success());
  yield all(
    [reading.resume, forms.recheckOutdated, storage.sweep].map(work =>
      call(inBackground, work),
    ),
  );
}
