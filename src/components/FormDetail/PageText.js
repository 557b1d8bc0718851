import Card from 'common/Card/Card';
import Chip from 'common/Chip/Chip';
import {Row} from 'common/Layout/Layout';
import Waiting from 'common/Message/Waiting';
import {Body, Note, Tag} from 'common/Typography/Typography';
import useQuery from 'hooks/useQuery';
import strings from 'localization';
import {loadPageText} from 'store/actions';
import {isFlagged} from '../Pages/pageStates';

const withShortBlanks = text => text.replace(/([_.…])\1{6,}/g, '______');

const Words = ({pageId}) => {
  const {ok, value, error, retry} = useQuery(loadPageText, pageId, {
    live: true,
  });
  if (!ok) {
    return <Waiting error={error} onRetry={retry} />;
  }
  return value ? (
    <Body selectable>{withShortBlanks(value)}</Body>
  ) : (
    <Note>{strings.pages.noText}</Note>
  );
};

const PageText = ({page}) => (
  <Card gap={8}>
    <Row spread wrap>
      <Tag>{strings.pages.number(page.index + 1)}</Tag>
      {isFlagged(page) && (
        <Chip tone="attention" label={strings.pages.unclear} />
      )}
    </Row>
    {page.readState === 'pending' ? (
      <Note>{strings.readiness.reading}</Note>
    ) : (
      <Words pageId={page.id} />
    )}
  </Card>
);

export default PageText;
