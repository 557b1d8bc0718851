import {useState} from 'react';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import Pill from 'common/Chip/Pill';
import IconTile from 'common/Icon/IconTile';
import {Column, Row} from 'common/Layout/Layout';
import Notice from 'common/Message/Notice';
import Waiting from 'common/Message/Waiting';
import Sheet from 'common/Sheet/Sheet';
import {Label, Note} from 'common/Typography/Typography';
import useQuery from 'hooks/useQuery';
import useRequest from 'hooks/useRequest';
import strings from 'localization';
import {formatSize, joinFacts} from 'localization/formats';
import {preparePdf, sharePdf} from 'store/actions';

const LARGE_BYTES = 20e6;
const TEXTS_NAMED = 3;

const Unprintable = ({texts}) => (
  <Notice
    title={strings.sharing.unprintableTitle}
    text={[
      ...texts
        .slice(0, TEXTS_NAMED)
        .map(({page, text}) => strings.sharing.unprintableAt(page, text)),
      texts.length > TEXTS_NAMED &&
        strings.sharing.unprintableMore(texts.length - TEXTS_NAMED),
      strings.sharing.unprintableHelp,
    ]
      .filter(Boolean)
      .join('\n')}
  />
);

const Summary = ({title, copy}) => (
  <Card>
    <Row gap={12}>
      <IconTile name="fileText" />
      <Column grow>
        <Label numberOfLines={2}>{copy ? copy.name : title}</Label>
        <Note aria-live="polite">
          {copy
            ? joinFacts(
                strings.sharing.pages(copy.pageCount),
                formatSize(copy.size),
              )
            : strings.sharing.preparing}
        </Note>
      </Column>
    </Row>
  </Card>
);

const SharePdf = ({form, onClose}) => {
  const [withProofs, setWithProofs] = useState(false);
  const prepared = useQuery(preparePdf, {formId: form.id, withProofs});
  const share = useRequest(sharePdf);
  const copy = prepared.value?.withProofs === withProofs && prepared.value;
  const isIncomplete = copy && copy.unprintable.length > 0;

  const send = async () => {
    if ((await share.run(copy.path)).ok) {
      onClose();
    }
  };

  return (
    <Sheet
      title={strings.form.sharePdf}
      onClose={onClose}
      footer={
        !prepared.error && (
          <Button
            icon="share"
            label={strings.sharing[isIncomplete ? 'shareAnyway' : 'share']}
            busy={!copy || share.busy}
            onPress={send}
          />
        )
      }>
      {form.attachments.length > 0 && (
        <Row wrap role="radiogroup" aria-label={strings.sharing.contents}>
          <Pill
            label={strings.sharing.formOnly}
            selected={!withProofs}
            onPress={() => setWithProofs(false)}
          />
          <Pill
            label={strings.sharing.withProofs(form.attachments.length)}
            selected={withProofs}
            onPress={() => setWithProofs(true)}
          />
        </Row>
      )}
      {prepared.error ? (
        <Waiting error={prepared.error} onRetry={prepared.retry} />
      ) : (
        <Summary title={form.title} copy={copy} />
      )}
      {isIncomplete && <Unprintable texts={copy.unprintable} />}
      {copy && copy.size > LARGE_BYTES && (
        <Notice tone="quiet" text={strings.sharing.large} />
      )}
      <Note>{strings.sharing.copyNote}</Note>
    </Sheet>
  );
};

export default SharePdf;
