import Screen from 'common/Screen/Screen';
import {Library} from 'components';
import useLayout from 'hooks/useLayout';
import routes from './routes';
import SplitView from './SplitView';

const Home = ({navigation}) =>
  useLayout().split ? (
    <SplitView />
  ) : (
    <Screen>
      <Library
        onSearch={() => navigation.navigate(routes.search)}
        onSettings={() => navigation.navigate(routes.settings)}
      />
    </Screen>
  );

export default Home;
