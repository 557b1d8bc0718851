import {Platform} from 'react-native';
import {watchInboxFolders} from './folders';
import {watchIntents} from './intents';

export const shareInbox = {
  subscribe: Platform.select({android: watchIntents, ios: watchInboxFolders}),
};
