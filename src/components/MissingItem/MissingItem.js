import {useState} from 'react';
import Button from 'common/Button/Button';
import IconButton from 'common/Button/IconButton';
import List from 'common/Card/List';
import ListRow from 'common/Card/ListRow';
import Section from 'common/Card/Section';
import IconTile from 'common/Icon/IconTile';
import Undoable from 'common/Message/Undoable';
import Sheet from 'common/Sheet/Sheet';
import useRequest from 'hooks/useRequest';
import strings from 'localization';
import {attachFiles, linkAttachment, setProofState} from 'store/actions';
import SourceSheet from '../Sources/SourceSheet';
import Evidence from './Evidence';
import {filesFor, proofRow} from './proofDisplay';

const words = strings.proofs;

const Files = ({files, onPress, onUnlink}) => (
  <List>
    {files.map(file => (
      <ListRow
        key={file.id}
        icon="paperclip"
        label={file.fileName}
        onPress={() => onPress(file)}
        action={
          onUnlink && (
            <IconButton
              icon="x"
              size={20}
              label={words.unlink(file.fileName)}
              onPress={() => onUnlink(file)}
            />
          )
        }
      />
    ))}
  </List>
);

const MissingItem = ({form, item: prediction, go, onClose}) => {
  const resolve = useRequest(setProofState);
  const link = useRequest(linkAttachment);
  const [attaching, setAttaching] = useState(false);

  const target = {formId: form.id, predictionId: prediction.id};
  const setState = state => resolve.run({...target, state});
  const setLinked = linked => file =>
    link.run({...target, linked, attachmentId: file.id});

  const {icon, tone, label, badge} = proofRow(prediction);
  const changeable = form.status !== 'archived';
  const files = filesFor(form, prediction);
  const otherFiles = form.attachments.filter(file => !files.includes(file));
  const resolution = words.resolved[prediction.state];

  const actions = changeable && (
    <>
      <Button
        icon="paperclip"
        label={files.length ? words.attachMore : words.attach}
        onPress={() => setAttaching(true)}
      />
      {prediction.state === 'open' &&
        Object.entries(words.resolve).map(([state, name]) => (
          <Button
            key={state}
            kind="outline"
            label={name}
            onPress={() => setState(state).then(onClose)}
          />
        ))}
    </>
  );

  return (
    <>
      <Sheet
        title={label}
        lead={<IconTile name={icon} tone={tone} />}
        badge={badge}
        footer={actions}
        onClose={onClose}>
        {resolution && (
          <Undoable
            text={resolution}
            onUndo={changeable && (() => setState('open'))}
          />
        )}
        {files.length > 0 && (
          <Files
            files={files}
            onPress={go.file}
            onUnlink={changeable && setLinked(false)}
          />
        )}
        <Evidence form={form} prediction={prediction} onShow={go.page} />
      </Sheet>
      {attaching && (
        <SourceSheet
          title={words.attach}
          action={attachFiles}
          payload={target}
          onDone={onClose}
          onClose={() => setAttaching(false)}>
          {otherFiles.length > 0 && (
            <Section title={words.alreadyAttached}>
              <Files
                files={otherFiles}
                onPress={file => setLinked(true)(file).then(onClose)}
              />
            </Section>
          )}
        </SourceSheet>
      )}
    </>
  );
};

export default MissingItem;
