import {serve} from '../requests';
import * as actions from './backupAction';
import * as controller from './backupController';

export default function* backupSaga() {
  yield serve(actions, controller);
}
