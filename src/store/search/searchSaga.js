import {serve} from '../requests';
import * as actions from './searchAction';
import * as controller from './searchController';

export default function* searchSaga() {
  yield serve(actions, controller);
}
