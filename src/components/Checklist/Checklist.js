import Button from 'common/Button/Button';
import IconButton from 'common/Button/IconButton';
import Card from 'common/Card/Card';
import List from 'common/Card/List';
import ListRow from 'common/Card/ListRow';
import Section from 'common/Card/Section';
import {Column} from 'common/Layout/Layout';
import {Note} from 'common/Typography/Typography';
import strings from 'localization';
import {formatSize, joinFacts} from 'localization/formats';
import {kindsProvedBy, proofHint, proofRow} from '../MissingItem/proofDisplay';
import {signatureState} from './signatureState';
import styles from './styles';

const words = strings.proofs;

const Rows = ({empty, children}) =>
  children.length ? (
    <List>{children}</List>
  ) : (
    <Card>
      <Note>{empty}</Note>
    </Card>
  );

const OnTheForm = ({form, go}) => {
  const signature = signatureState(form);
  const signatureHint = strings.readiness.signatureHints[signature];
  const rows = [
    signatureHint && {
      name: 'signature',
      icon: 'signature',
      open: signature === 'missing',
      hint: signatureHint,
    },
    form.pages.some(({findings}) => findings?.fields.length) && {
      name: 'fields',
      icon: 'textCursorInput',
      open: form.fieldsToReview > 0,
      hint: strings.readiness.fieldsHint(form.fieldsToReview),
    },
  ].filter(Boolean);

  return (
    rows.length > 0 && (
      <Section title={strings.readiness.onTheForm}>
        <List>
          {rows.map(({name, open, ...row}) => (
            <ListRow
              key={name}
              {...row}
              tone={open ? 'attention' : 'accent'}
              label={strings.readiness[name]}
              endIcon="chevronRight"
              onPress={() => go.sheet(name)}
            />
          ))}
        </List>
      </Section>
    )
  );
};

const Checklist = ({form, go}) => {
  const changeable = form.status !== 'archived';
  const reading = form.nextStep.step === 'reading';

  return (
    <Column gap={8} style={styles.checklist}>
      <Section title={words.title}>
        <Rows empty={reading ? words.waiting : words.noneFound}>
          {form.predictions.map(prediction => (
            <ListRow
              key={prediction.id}
              {...proofRow(prediction)}
              hint={proofHint(form, prediction)}
              onPress={() => go.sheet('proof', prediction.id)}
            />
          ))}
        </Rows>
      </Section>
      <Section
        title={words.attachments}
        action={
          changeable && (
            <Button
              kind="link"
              label={words.addAttachment}
              onPress={() => go.sheet('addAttachment')}
            />
          )
        }>
        <Rows empty={words.noAttachments}>
          {form.attachments.map(file => (
            <ListRow
              key={file.id}
              icon="paperclip"
              label={file.fileName}
              hint={joinFacts(
                ...kindsProvedBy(form, file),
                formatSize(file.sizeBytes),
              )}
              onPress={() => go.file(file)}
              action={
                changeable && (
                  <IconButton
                    icon="ellipsis"
                    label={words.attachmentActions(file.fileName)}
                    onPress={() => go.sheet('attachment', file.id)}
                  />
                )
              }
            />
          ))}
        </Rows>
      </Section>
      {changeable && !reading && <OnTheForm form={form} go={go} />}
    </Column>
  );
};

export default Checklist;
