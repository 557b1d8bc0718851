import {FlatList, View} from 'react-native';
import Icon from 'common/Icon/Icon';
import Touch from 'common/Touch/Touch';
import strings from 'localization';
import {joinFacts} from 'localization/formats';
import {colors} from 'theme';
import {isFlagged} from './pageStates';
import styles from './styles';
import Thumbnail from './Thumbnail';

const PageStrip = ({pages, width, onPress}) => (
  <FlatList
    horizontal
    data={pages}
    initialNumToRender={8}
    windowSize={3}
    showsHorizontalScrollIndicator={false}
    contentContainerStyle={styles.strip}
    renderItem={({item: page, index}) => (
      <Touch
        aria-label={joinFacts(
          strings.pages.number(index + 1),
          isFlagged(page) && strings.pages.unclear,
        )}
        onPress={() => onPress(page.id)}>
        <Thumbnail
          page={page}
          width={width}
          style={isFlagged(page) && styles.flagged}
        />
        {isFlagged(page) && (
          <View style={styles.flag}>
            <Icon name="triangleAlert" size={14} color={colors.attention} />
          </View>
        )}
      </Touch>
    )}
  />
);

export default PageStrip;
