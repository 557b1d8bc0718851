import {Linking, Platform} from 'react-native';
import {PERMISSIONS, RESULTS, request} from 'react-native-permissions';

const CAMERA = Platform.select({
  android: PERMISSIONS.ANDROID.CAMERA,
  ios: PERMISSIONS.IOS.CAMERA,
});

export const permissions = {
  requestCamera: async () => {
    const result = await request(CAMERA);
    return result === RESULTS.BLOCKED ? RESULTS.DENIED : result;
  },

  openSettings: () => Linking.openSettings(),
};
