import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from 'common/Button/Button';
import PrivacyNote from 'common/Message/PrivacyNote';
import Confirm from 'common/Sheet/Confirm';
import Sheet from 'common/Sheet/Sheet';
import useRequest from 'hooks/useRequest';
import strings from 'localization';
import routes from 'navigation/routes';
import {addForms, discardImport, gatherPages} from 'store/actions';
import {selectImport, selectLibraryIsEmpty} from 'store/selectors';
import SourceChooser from '../Sources/SourceChooser';
import FormChooser from './FormChooser';
import GatheredPages from './GatheredPages';

const OpenImportSheet = ({pages, arrangements, problems, arriving}) => {
  const navigation = useNavigation();
  const noForms = useSelector(selectLibraryIsEmpty);
  const gather = useRequest(gatherPages, {quiet: true});
  const add = useRequest(addForms, {quiet: true});
  const discard = useRequest(discardImport);
  const [chosen, setChosen] = useState();
  const [step, setStep] = useState(null);

  const busy = arriving > 0 || add.busy;
  const gathered = pages.length > 0;
  const arrangement =
    arrangements.find(({name}) => name === chosen) ?? arrangements[0];

  const addAndName = async () => {
    const {value: [formId, ...nextIds] = []} = await add.run(arrangement.name);
    if (formId) {
      const params = {formId, nextIds, justImported: true};
      navigation.dispatch(StackActions.push(routes.formDetailsEdit, params));
    }
  };

  const footer = gathered && (
    <>
      <Button
        label={strings.importing.add(arrangement.count)}
        busy={add.busy}
        disabled={busy}
        onPress={addAndName}
      />
      {!noForms && (
        <Button
          kind="outline"
          label={strings.importing.asProof}
          disabled={busy}
          onPress={() => setStep('attach')}
        />
      )}
    </>
  );

  return (
    <>
      <Sheet
        title={strings.importing.title}
        footer={footer}
        onClose={() => (gathered ? setStep('discard') : discard.run())}>
        <SourceChooser
          problems={problems}
          busy={busy}
          compact={gathered}
          onChoose={gather.run}
        />
        {gathered && (
          <GatheredPages
            pages={pages}
            arrangements={arrangements}
            arrangement={arrangement}
            onArrange={setChosen}
          />
        )}
        <PrivacyNote />
      </Sheet>
      {step === 'attach' && <FormChooser onClose={() => setStep(null)} />}
      {step === 'discard' && (
        <Confirm
          danger
          title={strings.importing.discardTitle}
          message={strings.importing.discardMessage}
          cancelLabel={strings.importing.keep}
          confirmLabel={strings.general.discard}
          onCancel={() => setStep(null)}
          onConfirm={() => discard.run()}
        />
      )}
    </>
  );
};

/** Lives above every screen, as a share can arrive at any moment. */
const ImportSheet = () => {
  const {visible, ...state} = useSelector(selectImport);
  return visible && <OpenImportSheet {...state} />;
};

export default ImportSheet;
