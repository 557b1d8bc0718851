import {useWindowDimensions} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

/** What fits in the window as it is now. A phone on its side stays a phone. */
const useLayout = () => {
  const {width, height} = useSafeAreaFrame();
  const {fontScale} = useWindowDimensions();
  const short = height < 480;
  const split = width >= 600 && !short;
  return {
    short,
    split,
    rail: split && width >= 900,
    largeText: fontScale > 1.3,
  };
};

export default useLayout;
