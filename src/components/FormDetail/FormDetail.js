import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {ABOVE_BAR} from 'common/Screen/BottomBar';
import Screen from 'common/Screen/Screen';
import useLayout from 'hooks/useLayout';
import FormPane from './FormPane';

const FormDetail = ({navigation, route}) => {
  const {split} = useLayout();

  // Once the window is wide enough, the home screen shows this form beside its list.
  useFocusEffect(
    useCallback(() => {
      if (split && navigation.getState().index === 1) {
        navigation.goBack();
      }
    }, [navigation, split]),
  );

  return (
    <Screen edges={ABOVE_BAR}>
      <FormPane formId={route.params.formId} onBack={navigation.goBack} />
    </Screen>
  );
};

export default FormDetail;
