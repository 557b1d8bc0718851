import {yupResolver} from '@hookform/resolvers/yup';
import {useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import Button from 'common/Button/Button';
import TextField from 'common/Field/TextField';
import EmptyState from 'common/Message/EmptyState';
import PrivacyNote from 'common/Message/PrivacyNote';
import Waiting from 'common/Message/Waiting';
import BottomBar, {ABOVE_BAR} from 'common/Screen/BottomBar';
import Content from 'common/Screen/Content';
import Screen from 'common/Screen/Screen';
import TopBar from 'common/Screen/TopBar';
import Confirm from 'common/Sheet/Confirm';
import useDeviceViews from 'hooks/useDeviceViews';
import useLeaveGuard from 'hooks/useLeaveGuard';
import useQuery from 'hooks/useQuery';
import useRequest from 'hooks/useRequest';
import strings from 'localization';
import {addSignature, loadSignatures} from 'store/actions';
import {nameRules} from 'utils/inputRules';
import {MAX_SIGNATURES} from 'utils/limits';
import useNoSwipeBack from '../PageCanvas/useNoSwipeBack';
import Pad from './Pad';

const freeLabel = (saved, number = 1) => {
  const name = strings.signatures.usualLabel(number);
  return saved.some(({label}) => label === name)
    ? freeLabel(saved, number + 1)
    : name;
};

const NewSignature = ({saved, onSaved}) => {
  const {captureView} = useDeviceViews();
  const [strokes, setStrokes] = useState([]);
  const {control, handleSubmit} = useForm({
    defaultValues: {name: freeLabel(saved)},
    resolver: yupResolver(nameRules),
  });
  const inkRef = useRef(null);
  const add = useRequest(addSignature);
  const guard = useLeaveGuard(strokes.length > 0);

  const submit = handleSubmit(async ({name}) => {
    const capture = () => captureView(inkRef);
    if ((await add.run({name, strokes, capture})).ok) {
      guard.allow();
      onSaved();
    }
  });

  if (saved.length >= MAX_SIGNATURES) {
    return (
      <EmptyState icon="signature" text={strings.errors.tooManySignatures} />
    );
  }

  return (
    <>
      <Content alwaysBounceVertical={false}>
        <Pad strokes={strokes} setStrokes={setStrokes} inkRef={inkRef} />
        <TextField
          control={control}
          name="name"
          label={strings.signatures.label}
          selectTextOnFocus
          enterKeyHint="done"
        />
        <PrivacyNote />
      </Content>
      <BottomBar>
        <Button
          grow
          kind="outline"
          label={strings.signatures.clear}
          disabled={!strokes.length || add.busy}
          onPress={() => setStrokes([])}
        />
        <Button
          grow
          label={strings.general.save}
          disabled={!strokes.length}
          busy={add.busy}
          onPress={() => submit()}
        />
      </BottomBar>
      {guard.question && (
        <Confirm
          {...guard.question}
          title={strings.signatures.discardTitle}
          message={strings.signatures.discardMessage}
        />
      )}
    </>
  );
};

const SignaturePad = ({navigation}) => {
  const {value: saved, error, retry} = useQuery(loadSignatures);
  useNoSwipeBack();

  return (
    <Screen edges={ABOVE_BAR}>
      <TopBar title={strings.signatures.title} onBack={navigation.goBack} />
      {saved ? (
        <NewSignature saved={saved} onSaved={navigation.goBack} />
      ) : (
        <Waiting error={error} onRetry={retry} />
      )}
    </Screen>
  );
};

export default SignaturePad;
