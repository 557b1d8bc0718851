import {Image} from 'react-native';
import {toUri} from '../fileUri';

const StoredImage = ({path, ...props}) => (
  <Image source={{uri: toUri(path)}} {...props} />
);

export default StoredImage;
