import {useState} from 'react';
import Button from 'common/Button/Button';
import Pill from 'common/Chip/Pill';
import {Row} from 'common/Layout/Layout';
import Sheet from 'common/Sheet/Sheet';
import {Caption, Strong} from 'common/Typography/Typography';
import useRequest from 'hooks/useRequest';
import strings from 'localization';
import {moveStagedPage, removeStagedPage, turnStagedPage} from 'store/actions';
import PageStrip from '../Pages/PageStrip';
import PageTools from '../Pages/PageTools';

const GatheredPages = ({pages, arrangements, arrangement, onArrange}) => {
  const remove = useRequest(removeStagedPage);
  const [openId, setOpenId] = useState(null);
  const at = pages.findIndex(({id}) => id === openId);
  const close = () => setOpenId(null);

  return (
    <>
      <Row spread wrap>
        <Strong>{strings.importing.pageCount(pages.length)}</Strong>
        <Caption>{strings.importing.pagesHint}</Caption>
      </Row>
      <PageStrip pages={pages} width={64} onPress={setOpenId} />
      {arrangements.length > 1 && (
        <Row wrap role="radiogroup">
          {arrangements.map(({name, count}) => (
            <Pill
              key={name}
              label={strings.importing.formCount(count)}
              selected={name === arrangement.name}
              onPress={() => onArrange(name)}
            />
          ))}
        </Row>
      )}
      {at >= 0 && (
        <Sheet
          title={strings.pages.position(at + 1, pages.length)}
          footer={<Button label={strings.general.done} onPress={close} />}
          onClose={close}>
          <PageTools
            page={pages[at]}
            pages={pages}
            turnAction={turnStagedPage}
            moveAction={moveStagedPage}
            onRemove={() => remove.run(pages[at])}
          />
        </Sheet>
      )}
    </>
  );
};

export default GatheredPages;
