import Button from 'common/Button/Button';
import {Column} from 'common/Layout/Layout';
import Notice from 'common/Message/Notice';
import ProgressBar from 'common/Progress/ProgressBar';
import {Label} from 'common/Typography/Typography';
import useRequest from 'hooks/useRequest';
import strings from 'localization';
import {describeError} from 'localization/formats';
import {recheckForm} from 'store/actions';
import {countRead, isFlagged} from './pageStates';

const ReadingProgress = ({form: {id, pages, nextStep, readingError}}) => {
  const resume = useRequest(recheckForm);
  const reading = nextStep.step === 'reading';
  if (reading && readingError) {
    return (
      <Notice title={strings.pages.paused} text={describeError(readingError)}>
        <Button
          kind="link"
          label={strings.general.tryAgain}
          onPress={() => resume.run(id)}
        />
      </Notice>
    );
  }

  const [done, total] = [countRead(pages), pages.length];
  const label = reading
    ? strings.pages.reading(Math.min(done + 1, total), total)
    : strings.pages[pages.some(isFlagged) ? 'someUnclear' : 'read'];
  return (
    <Column gap={8}>
      <Label>{label}</Label>
      <ProgressBar label={label} done={done} total={total} />
    </Column>
  );
};

export default ReadingProgress;
