import {useEffect, useReducer, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectRevision} from 'store/selectors';

/**
 * The answer to a request that only reads: {value, error, retry}. It is asked
 * again when its payload changes and, if `live`, when stored data does. The
 * last answer stays until the next one comes.
 */
const useQuery = (actions, payload = null, {live = false} = {}) => {
  const dispatch = useDispatch();
  const [outcome, setOutcome] = useState({});
  const [attempt, retry] = useReducer(count => count + 1, 0);
  const revision = useSelector(state => live && selectRevision(state));
  const question = JSON.stringify(payload);

  useEffect(() => {
    let wanted = true;
    const settle = answer => wanted && setOutcome(answer);
    dispatch(actions.request(JSON.parse(question), {quiet: true, settle}));
    return () => {
      wanted = false;
    };
  }, [actions, attempt, dispatch, question, revision]);

  return {...outcome, retry};
};

export default useQuery;
