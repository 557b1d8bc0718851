import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import routes from 'navigation/routes';

/** Everywhere that Form Detail leads: its sheets, one at a time, and other screens. */
const useFormPlaces = formId => {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState(null);
  const leaveFor = (route, params) => {
    setSheet(null);
    navigation.navigate(route, params);
  };

  return {
    // After a look at a page or a file, the sheet that led there comes back.
    sheet: useIsFocused() ? sheet : null,
    go: {
      sheet: (name, id) => setSheet({name, id}),
      back: () => setSheet(null),
      editor: (task, pageId) =>
        leaveFor(routes.pageEditor, {formId, task, pageId}),
      page: (pageId, boxes) =>
        navigation.navigate(routes.pageViewer, {formId, pageId, boxes}),
      file: ({fileName, path, mime}) =>
        navigation.navigate(routes.fileViewer, {name: fileName, path, mime}),
      details: () => leaveFor(routes.formDetailsEdit, {formId}),
    },
  };
};

export default useFormPlaces;
