import {useDispatch, useSelector} from 'react-redux';
import Waiting from 'common/Message/Waiting';
import Screen from 'common/Screen/Screen';
import {start} from 'store/actions';
import {selectStartError} from 'store/selectors';

const Startup = () => {
  const dispatch = useDispatch();
  return (
    <Screen>
      <Waiting
        error={useSelector(selectStartError)}
        onRetry={() => dispatch(start.request())}
      />
    </Screen>
  );
};

export default Startup;
