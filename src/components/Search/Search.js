import Screen from 'common/Screen/Screen';
import TopBar from 'common/Screen/TopBar';
import strings from 'localization';

export const SearchPane = ({onBack}) => (
  <TopBar title={strings.library.sections.search} onBack={onBack} />
);

const Search = ({navigation}) => (
  <Screen>
    <SearchPane onBack={navigation.goBack} />
  </Screen>
);

export default Search;
