import {toUint8Array} from 'js-base64';
import {captureRef} from 'react-native-view-shot';

// As base64, because on Android the library's file may land on shared storage.
export const captureView = async ref =>
  toUint8Array(await captureRef(ref, {format: 'png', result: 'base64'}));
