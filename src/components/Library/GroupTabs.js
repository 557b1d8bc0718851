import {useEffect, useRef, useState} from 'react';
import {ScrollView} from 'react-native';
import Pill from 'common/Chip/Pill';
import useRequest from 'hooks/useRequest';
import strings from 'localization';
import {chooseGroup} from 'store/actions';
import styles from './styles';

// Enough of the tab before the chosen one stays in view to show that it is there.
const PEEK = 64;

const GroupTabs = ({group, counts}) => {
  const choose = useRequest(chooseGroup, {quiet: true});
  const scroller = useRef();
  const [starts, setStarts] = useState({});
  const start = starts[group] ?? 0;

  useEffect(() => {
    scroller.current.scrollTo({x: Math.max(0, start - PEEK)});
  }, [start]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.tabScroller}
      contentContainerStyle={styles.tabs}>
      {Object.entries(strings.library.groups).map(([key, {name}]) => (
        <Pill
          key={key}
          role="tab"
          label={counts ? `${name} ${counts[key]}` : name}
          selected={key === group}
          onLayout={({nativeEvent: {layout}}) =>
            setStarts(known => ({...known, [key]: layout.x}))
          }
          onPress={() => choose.run(key)}
        />
      ))}
    </ScrollView>
  );
};

export default GroupTabs;
