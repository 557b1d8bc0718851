import Waiting from 'common/Message/Waiting';
import Screen from 'common/Screen/Screen';
import TopBar from 'common/Screen/TopBar';
import useMarkedForm from './useMarkedForm';
import useNoSwipeBack from './useNoSwipeBack';

/** Shows `Body` once the route's form and its marks have loaded. */
const MarkedFormScreen = ({Body, navigation, route: {params}}) => {
  const {form, marks, error, retry} = useMarkedForm(params.formId);
  useNoSwipeBack();

  return form ? (
    <Body {...params} form={form} marks={marks} onLeave={navigation.goBack} />
  ) : (
    <Screen>
      <TopBar onBack={navigation.goBack} />
      <Waiting error={error} onRetry={retry} />
    </Screen>
  );
};

export default MarkedFormScreen;
