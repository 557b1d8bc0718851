import {serve} from '../requests';
import * as actions from './sharingAction';
import * as controller from './sharingController';

export default function* sharingSaga() {
  yield serve(actions, controller);
}
