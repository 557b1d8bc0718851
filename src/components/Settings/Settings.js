import {View} from 'react-native';
import Content from 'common/Screen/Content';
import Screen from 'common/Screen/Screen';
import screenStyles from 'common/Screen/styles';
import TopBar from 'common/Screen/TopBar';
import strings from 'localization';
import Categories from './Categories';
import Signatures from './Signatures';
import YourData from './YourData';

export const SettingsPane = ({onBack}) => (
  <>
    <View style={screenStyles.column}>
      <TopBar title={strings.library.sections.settings} onBack={onBack} />
    </View>
    <Content>
      <Signatures />
      <Categories />
      <YourData />
    </Content>
  </>
);

const Settings = ({navigation}) => (
  <Screen>
    <SettingsPane onBack={navigation.goBack} />
  </Screen>
);

export default Settings;
