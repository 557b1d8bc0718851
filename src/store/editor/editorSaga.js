import {serve} from '../requests';
import * as actions from './editorAction';
import * as controller from './editorController';

export default function* editorSaga() {
  yield serve(actions, controller);
}
