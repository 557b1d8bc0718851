import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';

/** On iOS a stroke or a drag to the right would otherwise leave the screen. */
const useNoSwipeBack = () => {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({gestureEnabled: false});
  }, [navigation]);
};

export default useNoSwipeBack;
