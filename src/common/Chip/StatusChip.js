import strings from 'localization';
import Chip from './Chip';

const TONES = {
  draft: 'quiet',
  needs_work: 'attention',
  waiting_attachments: 'attention',
  ready_to_submit: 'accent',
  submitted: 'accent',
  archived: 'quiet',
};

const StatusChip = ({status, ...props}) => (
  <Chip label={strings.form.statuses[status]} tone={TONES[status]} {...props} />
);

export default StatusChip;
