import {useState} from 'react';
import {useForm} from 'react-hook-form';
import List from 'common/Card/List';
import ListRow from 'common/Card/ListRow';
import TextField from 'common/Field/TextField';
import Waiting from 'common/Message/Waiting';
import MenuSheet from 'common/Sheet/MenuSheet';
import Sheet from 'common/Sheet/Sheet';
import {Note} from 'common/Typography/Typography';
import useQuery from 'hooks/useQuery';
import useRequest from 'hooks/useRequest';
import useStoredForm from 'hooks/useStoredForm';
import strings from 'localization';
import {joinFacts} from 'localization/formats';
import {attachStaged, findOpenForms} from 'store/actions';
import {notify} from 'utils/notify';
import {proofRow} from '../MissingItem/proofDisplay';

const ItemChooser = ({formId, onChoose, onClose}) => {
  const {form} = useStoredForm(formId);
  return (
    form && (
      <MenuSheet
        title={strings.importing.whichItem}
        onClose={onClose}
        items={[
          ...form.predictions.map(prediction => ({
            ...proofRow(prediction),
            onPress: () => onChoose(form, prediction.id),
          })),
          {
            icon: 'fileText',
            tone: 'quiet',
            label: strings.importing.noItem,
            onPress: () => onChoose(form, null),
          },
        ]}
      />
    )
  );
};

/** Makes the gathered pages a proof of a form that is already in the library. */
const FormChooser = ({onClose}) => {
  const {control, watch} = useForm({defaultValues: {words: ''}});
  const {value: forms, error, retry} = useQuery(findOpenForms, watch('words'));
  const attach = useRequest(attachStaged);
  const [formId, setFormId] = useState(null);

  const attachTo = async (form, predictionId) => {
    if ((await attach.run({formId: form.id, predictionId})).ok) {
      notify(strings.importing.attached(form.title));
    }
  };

  return (
    <>
      <Sheet title={strings.importing.whichForm} onClose={onClose}>
        <TextField
          control={control}
          name="words"
          label={strings.importing.findForm}
        />
        {(!forms || attach.busy) && <Waiting error={error} onRetry={retry} />}
        {forms?.length === 0 && <Note>{strings.importing.noForms}</Note>}
        {forms?.length > 0 && !attach.busy && (
          <List>
            {forms.map(({id, title, issuer, category}) => (
              <ListRow
                key={id}
                label={title}
                hint={joinFacts(issuer, category)}
                onPress={() => setFormId(id)}
              />
            ))}
          </List>
        )}
      </Sheet>
      {formId && (
        <ItemChooser
          formId={formId}
          onChoose={attachTo}
          onClose={() => setFormId(null)}
        />
      )}
    </>
  );
};

export default FormChooser;
