import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {LayerHost} from 'common/Sheet/Layers';
import Toasts from 'common/Toasts/Toasts';
import {DeviceViews} from 'hooks/useDeviceViews';
import AppNavigation from 'navigation/AppNavigation';
import {createServices} from 'services';
import {createAppStore} from 'store';

/** The root component of an app that runs on `device` (docs/device.md). */
export const createApp = device => {
  const store = createAppStore(() => createServices(device));

  return () => (
    <Provider store={store}>
      <DeviceViews value={device.views}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar barStyle="dark-content" />
            <LayerHost>
              <AppNavigation />
            </LayerHost>
            <Toasts />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </DeviceViews>
    </Provider>
  );
};
