import {serve} from '../requests';
import * as actions from './signatureAction';
import * as controller from './signatureController';

export default function* signatureSaga() {
  yield serve(actions, controller);
}
