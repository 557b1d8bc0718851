import Screen from 'common/Screen/Screen';
import TopBar from 'common/Screen/TopBar';
import strings from 'localization';

export const SettingsPane = ({onBack}) => (
  <TopBar title={strings.library.sections.settings} onBack={onBack} />
);

const Settings = ({navigation}) => (
  <Screen>
    <SettingsPane onBack={navigation.goBack} />
  </Screen>
);

export default Settings;
