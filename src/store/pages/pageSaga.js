import {serve} from '../requests';
import * as actions from './pageAction';
import * as controller from './pageController';

export default function* pageSaga() {
  yield serve(actions, controller);
}
