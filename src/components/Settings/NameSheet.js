import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import Button from 'common/Button/Button';
import TextField from 'common/Field/TextField';
import Sheet from 'common/Sheet/Sheet';
import useRequest from 'hooks/useRequest';
import strings from 'localization';
import AppError from 'utils/AppError';
import {nameRules} from 'utils/inputRules';

/** Asks for a name, and makes the `saving` request with {id, name}. */
const NameSheet = ({title, label, id, name = '', saving, onClose}) => {
  const {control, handleSubmit, setError} = useForm({
    defaultValues: {name},
    resolver: yupResolver(nameRules),
  });
  const save = useRequest(saving, {quiet: true});

  const submit = handleSubmit(async typed => {
    const {ok, error} = await save.run({id, ...typed});
    if (ok) {
      onClose();
    } else {
      const message = error instanceof AppError ? error.code : 'unknown';
      setError('name', {message});
    }
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={strings.general.save}
          busy={save.busy}
          onPress={() => submit()}
        />
      }>
      <TextField
        autoFocus
        control={control}
        name="name"
        label={label}
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
};

export default NameSheet;
