import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import routes from 'navigation/routes';
import {showInPane} from 'store/actions';
import useLayout from './useLayout';

/**
 * Opens Form Detail: beside the list on a tablet's home, else as a screen of
 * its own. With `replace`, the calling screen makes way for it.
 */
const useOpenForm = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const {split} = useLayout();

  return useCallback(
    (formId, {replace = false} = {}) => {
      dispatch(showInPane(formId));
      const atHome = navigation.getState().index === (replace ? 1 : 0);
      if (!(split && atHome)) {
        navigation[replace ? 'replace' : 'navigate'](routes.formDetail, {
          formId,
        });
      } else if (replace) {
        navigation.goBack();
      }
    },
    [dispatch, navigation, split],
  );
};

export default useOpenForm;
