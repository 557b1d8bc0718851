import {useCallback, useState} from 'react';
import {useDispatch} from 'react-redux';

/**
 * `run(payload)` makes a request and resolves to {ok, value} or {ok, error}.
 * A failure shows as a toast, unless `quiet` leaves it to the screen.
 */
const useRequest = (actions, {quiet = false} = {}) => {
  const dispatch = useDispatch();
  const [running, setRunning] = useState(0);

  const run = useCallback(
    async payload => {
      setRunning(count => count + 1);
      const outcome = await new Promise(settle =>
        dispatch(actions.request(payload, {quiet, settle})),
      );
      setRunning(count => count - 1);
      return outcome;
    },
    [actions, dispatch, quiet],
  );

  return {run, busy: running > 0};
};

export default useRequest;
