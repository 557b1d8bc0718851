import Button from 'common/Button/Button';
import Notice from 'common/Message/Notice';
import useRequest from 'hooks/useRequest';
import strings from 'localization';
import {answerInk} from 'store/actions';

const InkQuestion = ({form: {id: formId, inkQuestion}}) => {
  const answer = useRequest(answerInk);
  const {page, pageId} = inkQuestion;
  return (
    <Notice icon="penLine" text={strings.readiness.inkQuestion(page)}>
      {[true, false].map(isSignature => (
        <Button
          key={isSignature}
          kind="link"
          label={strings.readiness[isSignature ? 'yes' : 'no']}
          onPress={() => answer.run({formId, pageId, isSignature})}
        />
      ))}
    </Notice>
  );
};

export default InkQuestion;
