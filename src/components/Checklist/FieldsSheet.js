import {useState} from 'react';
import Button from 'common/Button/Button';
import IconButton from 'common/Button/IconButton';
import List from 'common/Card/List';
import ListRow from 'common/Card/ListRow';
import Chip from 'common/Chip/Chip';
import {Row} from 'common/Layout/Layout';
import Sheet from 'common/Sheet/Sheet';
import {Note, Strong} from 'common/Typography/Typography';
import useRequest from 'hooks/useRequest';
import strings from 'localization';
import {openFields} from 'readiness';
import {markFields} from 'store/actions';

const words = strings.readiness;

/** The pages that have empty fields, each with those fields, marked fine or not. */
const emptyFieldsOf = ({pages, annotations}) =>
  pages
    .map(page => ({
      page,
      fields: openFields({...page, fineFields: []}, annotations),
    }))
    .filter(({fields}) => fields.length);

const PageFields = ({page, fields, children}) => {
  const mark = useRequest(markFields);
  const isFine = ({key}) => page.fineFields.includes(key);
  const toggle = some =>
    mark.run({page, keys: some.map(({key}) => key), fine: !some.every(isFine)});

  return (
    <>
      <Row spread wrap>
        {children}
        <Button
          kind="link"
          label={fields.every(isFine) ? words.reviewAgain : words.allFine}
          onPress={() => toggle(fields)}
        />
      </Row>
      <List>
        {fields.map(field => (
          <ListRow
            key={field.key}
            role="checkbox"
            aria-checked={isFine(field)}
            icon={isFine(field) ? 'circleCheck' : 'circle'}
            color={isFine(field) ? 'accent' : 'ink'}
            label={field.label || words.unnamedField}
            badge={isFine(field) && <Chip tone="accent" label={words.fine} />}
            onPress={() => toggle([field])}
          />
        ))}
      </List>
    </>
  );
};

const FieldsSheet = ({form, go, onClose}) => {
  const [at, setAt] = useState(0);
  const all = emptyFieldsOf(form);
  const shown = all[at];
  const stepButton = (step, icon, label) =>
    all.length > 1 && (
      <IconButton
        icon={icon}
        label={label}
        disabled={!all[at + step]}
        onPress={() => setAt(at + step)}
      />
    );

  return (
    <Sheet
      title={words.fields}
      onClose={onClose}
      footer={
        <Button
          icon="penLine"
          label={words.fillIn}
          onPress={() => go.editor('review', shown?.page.id)}
        />
      }>
      <Note>{shown ? words.fieldsHelp : words.fieldsHint(0)}</Note>
      {shown && (
        <PageFields {...shown}>
          <Row gap={0}>
            {stepButton(-1, 'chevronLeft', strings.pages.previous)}
            <Strong>{strings.pages.number(shown.page.index + 1)}</Strong>
            {stepButton(1, 'chevronRight', strings.pages.next)}
          </Row>
        </PageFields>
      )}
    </Sheet>
  );
};

export default FieldsSheet;
