import Button from 'common/Button/Button';
import Notice from 'common/Message/Notice';
import Sheet from 'common/Sheet/Sheet';
import strings from 'localization';
import {describeError} from 'localization/formats';
import ProgressDialog from './ProgressDialog';

/** What a job from useJob shows: its progress, why it `failed`, or its `Result`. */
const JobSheets = ({
  job: {progress, error, value, dismiss},
  failed,
  Result,
}) => (
  <>
    {progress && <ProgressDialog {...progress} />}
    {value && <Result {...value} onClose={dismiss} />}
    {error && (
      <Sheet
        title={failed}
        onClose={dismiss}
        footer={
          <Button
            kind="outline"
            label={strings.general.done}
            onPress={dismiss}
          />
        }>
        <Notice text={describeError(error)} />
      </Sheet>
    )}
  </>
);

export default JobSheets;
