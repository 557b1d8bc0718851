import {View} from 'react-native';
import useDeviceViews from 'hooks/useDeviceViews';
import {isFreehand} from 'utils/marks/looks';
import InkLayer from './InkLayer';
import Mark from './Mark';
import styles from './styles';

/** A page from `usePaper` with its marks. Children lie between the two. */
const Paper = ({paper: {picture, values, size}, marks, children}) => {
  const {StoredImage} = useDeviceViews();
  return (
    <View testID="paper" style={styles.paper}>
      {picture && (
        <View aria-hidden testID="page-picture" style={styles.cover}>
          <StoredImage
            key={picture.path}
            path={picture.path}
            resizeMode="stretch"
            style={size}
          />
        </View>
      )}
      {children}
      <InkLayer marks={marks.filter(isFreehand)} size={size} />
      {[...values, ...marks]
        .filter(mark => !isFreehand(mark))
        .map(mark => (
          <Mark key={mark.id} mark={mark} size={size} />
        ))}
    </View>
  );
};

export default Paper;
