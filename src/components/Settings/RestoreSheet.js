import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import Icon from 'common/Icon/Icon';
import {Row} from 'common/Layout/Layout';
import Notice from 'common/Message/Notice';
import Sheet from 'common/Sheet/Sheet';
import {Body} from 'common/Typography/Typography';
import strings from 'localization';
import {colors} from 'theme';

const COUNTS = ['forms', 'alreadyHere', 'categories', 'signatures'];

const RestoreSheet = ({onClose, ...report}) => {
  const {damaged, signaturesOverLimit, notReached, storageFull} = report;
  const words = strings.settings.restored;
  const stopped = storageFull || notReached > 0;
  const notices = [
    stopped && (storageFull ? words.storageFull : words.notReached),
    damaged.length && words.damaged(damaged),
    signaturesOverLimit && words.signaturesOverLimit(signaturesOverLimit),
  ].filter(Boolean);

  return (
    <Sheet
      title={stopped ? words.stoppedTitle : words.title}
      onClose={onClose}
      footer={<Button label={strings.general.done} onPress={onClose} />}>
      <Card gap={12}>
        {COUNTS.filter(kind => report[kind] || kind === 'forms').map(kind => (
          <Row key={kind} gap={12}>
            <Icon
              name={report[kind] ? 'check' : 'minus'}
              color={report[kind] ? colors.accent : colors.quiet}
            />
            <Body>{words[kind](report[kind])}</Body>
          </Row>
        ))}
      </Card>
      {notices.map(text => (
        <Notice key={text} text={text} />
      ))}
    </Sheet>
  );
};

export default RestoreSheet;
