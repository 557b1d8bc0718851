import {Column} from 'common/Layout/Layout';
import ProgressBar from 'common/Progress/ProgressBar';
import {Label} from 'common/Typography/Typography';
import strings from 'localization';
import {countRead, isFlagged} from './pageStates';

const ReadingProgress = ({pages}) => {
  const done = countRead(pages);
  const result = strings.pages[pages.some(isFlagged) ? 'someUnclear' : 'read'];
  const label =
    done < pages.length
      ? strings.pages.reading(done + 1, pages.length)
      : result;
  return (
    <Column gap={8}>
      <Label>{label}</Label>
      <ProgressBar label={label} done={done} total={pages.length} />
    </Column>
  );
};

export default ReadingProgress;
