import {ABOVE_BAR} from 'common/Screen/BottomBar';
import Screen from 'common/Screen/Screen';
import FormPane from './FormPane';

const FormDetail = ({navigation, route}) => (
  <Screen edges={ABOVE_BAR}>
    <FormPane formId={route.params.formId} onBack={navigation.goBack} />
  </Screen>
);

export default FormDetail;
