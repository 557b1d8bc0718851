import Pdf from 'react-native-pdf';
import {toUri} from '../fileUri';

const PdfView = ({path, style, onError}) => (
  <Pdf
    source={{uri: toUri(path)}}
    maxScale={5}
    style={style}
    onError={onError}
  />
);

export default PdfView;
