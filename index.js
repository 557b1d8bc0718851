import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {createApp} from './src/app';
import device from './src/device';

const App = createApp(device);

AppRegistry.registerComponent(name, () => App);
