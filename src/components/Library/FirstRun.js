import {Column} from 'common/Layout/Layout';
import EmptyState from 'common/Message/EmptyState';
import useRequest from 'hooks/useRequest';
import strings from 'localization';
import {gatherPages} from 'store/actions';
import SourceTiles from '../Sources/SourceTiles';

const FirstRun = ({children}) => {
  const gather = useRequest(gatherPages, {quiet: true});
  return (
    <Column gap={4}>
      <EmptyState
        icon="leaf"
        title={strings.library.empty}
        text={strings.library.emptyHint}
      />
      <SourceTiles onChoose={gather.run} />
      {children}
    </Column>
  );
};

export default FirstRun;
