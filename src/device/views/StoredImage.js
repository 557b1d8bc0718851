import {Image} from 'react-native';
import {toUri} from '../fileUri';

// Android would otherwise halve a picture that is over 2048 pixels long, as every page is.
const StoredImage = ({path, ...props}) => (
  <Image source={{uri: toUri(path)}} resizeMethod="none" {...props} />
);

export default StoredImage;
