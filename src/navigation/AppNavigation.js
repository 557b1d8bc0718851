import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSelector} from 'react-redux';
import {ImportSheet, screens, Startup} from 'components';
import {selectReady} from 'store/selectors';
import {colors} from 'theme';
import Home from './Home';
import routes from './routes';

const Stack = createNativeStackNavigator();
const THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.canvas},
};

// A screen starts afresh when it is handed another form.
const formOf = ({params}) => params?.formId;

const AppNavigation = () =>
  useSelector(selectReady) ? (
    <NavigationContainer theme={THEME} documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name={routes.home} component={Home} />
        {Object.entries(screens).map(([name, Screen]) => (
          <Stack.Screen key={name} name={name}>
            {props => <Screen key={formOf(props.route)} {...props} />}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
      <ImportSheet />
    </NavigationContainer>
  ) : (
    <Startup />
  );

export default AppNavigation;
