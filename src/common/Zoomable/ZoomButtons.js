import {scheduleOnUI} from 'react-native-worklets';
import strings from 'localization';
import IconButton from '../Button/IconButton';
import Floating from './Floating';

const STEP = 1.6;

const ZoomButtons = ({zoom}) => (
  <Floating>
    <IconButton
      icon="zoomOut"
      size={20}
      label={strings.editor.zoomOut}
      onPress={() => scheduleOnUI(zoom.zoomBy, 1 / STEP)}
    />
    <IconButton
      icon="zoomIn"
      size={20}
      label={strings.editor.zoomIn}
      onPress={() => scheduleOnUI(zoom.zoomBy, STEP)}
    />
  </Floating>
);

export default ZoomButtons;
