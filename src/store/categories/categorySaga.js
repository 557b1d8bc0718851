import {serve} from '../requests';
import * as actions from './categoryAction';
import * as controller from './categoryController';

export default function* categorySaga() {
  yield serve(actions, controller);
}
