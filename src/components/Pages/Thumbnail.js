import {View} from 'react-native';
import Icon from 'common/Icon/Icon';
import useDeviceViews from 'hooks/useDeviceViews';
import usePagePicture from 'hooks/usePagePicture';
import {colors} from 'theme';
import styles from './styles';

/** A page's picture inside a paper-shaped frame of the given width. */
const Thumbnail = ({page, width, size = 'thumbnail', style}) => {
  const {StoredImage} = useDeviceViews();
  const {value: picture} = usePagePicture(page, size);
  return (
    <View
      aria-hidden
      style={[styles.paper, width && {width, height: width * 1.32}, style]}>
      {picture ? (
        <StoredImage
          path={picture.path}
          resizeMode="contain"
          style={styles.picture}
        />
      ) : (
        <Icon name="fileText" color={colors.outline} />
      )}
    </View>
  );
};

export default Thumbnail;
