import {serve} from '../requests';
import * as actions from './proofAction';
import * as controller from './proofController';

export default function* proofSaga() {
  yield serve(actions, controller);
}
