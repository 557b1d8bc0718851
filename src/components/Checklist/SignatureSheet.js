import Button from 'common/Button/Button';
import Undoable from 'common/Message/Undoable';
import Sheet from 'common/Sheet/Sheet';
import {Note} from 'common/Typography/Typography';
import useRequest from 'hooks/useRequest';
import strings from 'localization';
import {answerInk, waiveSignature} from 'store/actions';
import {signatureState} from './signatureState';

const words = strings.readiness;

const InkAnswers = ({form}) => {
  const answer = useRequest(answerInk);
  return form.pages.map(({id: pageId, index}) => {
    const answered = form.annotations.find(
      mark => mark.pageId === pageId && mark.isSignature !== null,
    );
    return (
      answered && (
        <Undoable
          key={pageId}
          text={words.inkAnswer(index + 1, answered.isSignature)}
          onUndo={() =>
            answer.run({formId: form.id, pageId, isSignature: null})
          }
        />
      )
    );
  });
};

const SignatureSheet = ({form, go, onClose}) => {
  const waive = useRequest(waiveSignature);
  const setWaived = waived => () => waive.run({formId: form.id, waived});
  const state = signatureState(form);

  return (
    <Sheet title={words.signature} onClose={onClose}>
      {form.signatureWaived ? (
        <Undoable
          text={words.signatureHints.waived}
          onUndo={setWaived(false)}
        />
      ) : (
        <Note>{words.signatureHints[state]}</Note>
      )}
      <InkAnswers form={form} />
      <Button
        icon="signature"
        label={words.sign}
        onPress={() => go.editor('sign', form.nextStep.pageId)}
      />
      {state === 'missing' && (
        <Button kind="outline" label={words.waive} onPress={setWaived(true)} />
      )}
    </Sheet>
  );
};

export default SignatureSheet;
