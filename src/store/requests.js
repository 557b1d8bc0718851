import {buffers} from 'redux-saga';
import {
  actionChannel,
  all,
  call,
  delay,
  getContext,
  put,
  take,
  takeEvery,
} from 'redux-saga/effects';
import {describeError} from 'localization/formats';
import {notify} from 'utils/notify';

const REFRESH_PAUSE_MS = 150;

export const defineAction = type =>
  Object.assign((payload, meta) => ({type, payload, meta}), {type});

/** Success and error actions carry the request's payload as their `meta`. */
export const defineRequest = name => ({
  request: defineAction(`${name}/request`),
  success: defineAction(`${name}/success`),
  error: defineAction(`${name}/error`),
});

/**
 * Answers one request with `controller(services, payload)`. A failure is shown
 * as a toast unless the request is `quiet` because its screen shows it.
 */
function* answer(actions, controller, {payload, meta}) {
  const services = yield getContext('services');
  try {
    const value = yield call(controller, services, payload);
    yield put(actions.success(value, payload));
    meta?.settle?.({ok: true, value});
  } catch (error) {
    yield put(actions.error(error, payload));
    if (!meta?.quiet) {
      notify(describeError(error));
    }
    meta?.settle?.({ok: false, error});
  }
}

/** Answers each request with the controller of the same name. */
export const serve = (requests, controllers) =>
  all(
    Object.entries(controllers).map(([name, controller]) =>
      takeEvery(
        requests[name].request.type,
        answer,
        requests[name],
        controller,
      ),
    ),
  );

/** Makes a request from a saga, and waits for its outcome. */
export function* ask(actions, payload) {
  let settle;
  const outcome = new Promise(resolve => (settle = resolve));
  yield put(actions.request(payload, {quiet: true, settle}));
  return yield outcome;
}

/** Runs `refresh` now and after each trigger. A burst of triggers costs one more run. */
export function* keepFresh(trigger, refresh) {
  const triggers = yield actionChannel(trigger.type, buffers.sliding(1));
  while (true) {
    yield call(refresh);
    yield delay(REFRESH_PAUSE_MS);
    yield take(triggers);
  }
}
