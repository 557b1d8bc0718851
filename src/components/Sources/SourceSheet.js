import {useState} from 'react';
import Sheet from 'common/Sheet/Sheet';
import useRequest from 'hooks/useRequest';
import SourceChooser from './SourceChooser';

/** Brings files in through `action`, and stays open after a cancel or a refusal. */
const SourceSheet = ({title, action, payload, onDone, onClose, children}) => {
  const request = useRequest(action, {quiet: true});
  const [problems, setProblems] = useState([]);

  const choose = async source => {
    setProblems([]);
    const {ok, value, error} = await request.run({...payload, source});
    if (ok && value.kept && !value.refusals.length) {
      (onDone ?? onClose)();
    } else {
      setProblems(ok ? value.refusals : [{error}]);
    }
  };

  return (
    <Sheet title={title} onClose={() => !request.busy && onClose()}>
      <SourceChooser
        problems={problems}
        busy={request.busy}
        compact={Boolean(children)}
        onChoose={choose}
      />
      {children}
    </Sheet>
  );
};

export default SourceSheet;
