import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import Notice from 'common/Message/Notice';
import Sheet from 'common/Sheet/Sheet';
import {Body} from 'common/Typography/Typography';
import useRequest from 'hooks/useRequest';
import strings from 'localization';
import {formatSize, joinFacts} from 'localization/formats';
import {shareBackup} from 'store/actions';
import Point from './Point';

const ExportSheet = ({
  path,
  name,
  size,
  formCount,
  withoutPdf,
  withLostFiles,
  onClose,
}) => {
  const share = useRequest(shareBackup);
  const words = strings.settings.exported;

  return (
    <Sheet
      title={words.title}
      onClose={onClose}
      footer={
        <Button
          icon="share"
          label={words.share}
          busy={share.busy}
          onPress={() => share.run(path)}
        />
      }>
      <Card>
        <Point
          icon="archive"
          title={name}
          text={joinFacts(words.forms(formCount), formatSize(size))}
        />
      </Card>
      {withoutPdf.length > 0 && <Notice text={words.withoutPdf(withoutPdf)} />}
      {withLostFiles.length > 0 && (
        <Notice text={words.withLostFiles(withLostFiles)} />
      )}
      <Body color="quiet">{words.advice}</Body>
    </Sheet>
  );
};

export default ExportSheet;
