import {useState} from 'react';
import Button from 'common/Button/Button';
import {Row} from 'common/Layout/Layout';
import Notice from 'common/Message/Notice';
import Undoable from 'common/Message/Undoable';
import Confirm from 'common/Sheet/Confirm';
import Sheet from 'common/Sheet/Sheet';
import useRequest from 'hooks/useRequest';
import strings from 'localization';
import * as actions from 'store/actions';
import {isFlagged} from '../Pages/pageStates';
import PageTools from '../Pages/PageTools';
import ConfirmRemoval from '../Removal/ConfirmRemoval';
import SourceSheet from '../Sources/SourceSheet';

const words = strings.pages;

const ReadingState = ({page}) => {
  const mark = useRequest(actions.markPageFine);
  const readAgain = useRequest(actions.readPageAgain);
  if (page.readState === 'pending') {
    return <Notice tone="quiet" text={strings.readiness.reading} />;
  }
  if (isFlagged(page)) {
    return (
      <Notice title={words.unclear} text={words.unclearHelp}>
        <Button
          kind="link"
          label={words.fine}
          onPress={() => mark.run({page, fine: true})}
        />
        <Button
          kind="link"
          label={words.readAgain}
          onPress={() => readAgain.run(page)}
        />
      </Notice>
    );
  }
  return (
    page.readState === 'unclear' && (
      <Undoable
        text={words.markedFine}
        onUndo={() => mark.run({page, fine: false})}
      />
    )
  );
};

const PageSheet = ({form, item: page, go, onClose}) => {
  const [step, setStep] = useState(null);
  const back = () => setStep(null);
  const marked = form.annotations.some(({pageId}) => pageId === page.id);

  return (
    <>
      <Sheet
        title={words.position(page.index + 1, form.pages.length)}
        onClose={onClose}>
        <ReadingState page={page} />
        <PageTools
          page={page}
          pages={form.pages}
          turnAction={actions.turnPage}
          moveAction={actions.movePage}
          onRemove={form.pages.length > 1 ? () => setStep('remove') : undefined}
        />
        <Row wrap gap={12}>
          <Button
            grow
            kind="outline"
            icon="camera"
            label={words.retake}
            onPress={() => setStep(marked ? 'askRetake' : 'retake')}
          />
          <Button
            grow
            icon="eye"
            label={words.view}
            onPress={() => go.page(page.id)}
          />
        </Row>
      </Sheet>
      {step === 'remove' && (
        <ConfirmRemoval
          words={words.removal}
          action={actions.removePage}
          payload={page}
          onRemoved={onClose}
          onClose={back}
        />
      )}
      {step === 'askRetake' && (
        <Confirm
          title={words.retakeMarked}
          message={words.retakeMarkedMessage}
          confirmLabel={words.retake}
          onConfirm={() => setStep('retake')}
          onCancel={back}
        />
      )}
      {step === 'retake' && (
        <SourceSheet
          title={words.retakeTitle(page.index + 1)}
          action={actions.retakePage}
          payload={{page}}
          onDone={onClose}
          onClose={back}
        />
      )}
    </>
  );
};

export default PageSheet;
