import {AppRegistry} from 'react-native';
import {name} from '../app.json';
import {createApp} from '../src/app';
import device from './device';
import {claimDatabase} from './device/database';
import {connectPanel} from './panel/panel';
import {resetIfRequested} from './panel/reset';

const start = async () => {
  connectPanel();
  const elsewhere = document.getElementById('elsewhere');
  await claimDatabase(() => elsewhere.showModal());
  elsewhere.close();
  await resetIfRequested(device);

  const App = createApp(device);
  AppRegistry.registerComponent(name, () => App);
  AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
};

start();
