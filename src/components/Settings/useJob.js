import {useState} from 'react';
import useRequest from 'hooks/useRequest';

/** A long request: its `progress` while it runs, then its `value` or `error` until dismissed. */
const useJob = actions => {
  const {run, busy} = useRequest(actions, {quiet: true});
  const [state, setState] = useState({});
  const onProgress = progress => setState({progress});

  return {
    ...state,
    busy,
    start: async () => setState(await run({onProgress})),
    dismiss: () => setState({}),
  };
};

export default useJob;
