import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect, useRef} from 'react';
import {useForm} from 'react-hook-form';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import {Column, Row} from 'common/Layout/Layout';
import Waiting from 'common/Message/Waiting';
import BottomBar, {ABOVE_BAR} from 'common/Screen/BottomBar';
import Content from 'common/Screen/Content';
import Screen from 'common/Screen/Screen';
import TopBar from 'common/Screen/TopBar';
import Confirm from 'common/Sheet/Confirm';
import useLeaveGuard from 'hooks/useLeaveGuard';
import useOpenForm from 'hooks/useOpenForm';
import useRequest from 'hooks/useRequest';
import useStoredForm from 'hooks/useStoredForm';
import strings from 'localization';
import routes from 'navigation/routes';
import {saveDetails} from 'store/actions';
import {detailsRules} from 'utils/inputRules';
import ReadingProgress from '../Pages/ReadingProgress';
import Thumbnail from '../Pages/Thumbnail';
import DetailsFields from './DetailsFields';

const DetailsForm = ({form, justImported, onSaved}) => {
  const {title, issuer, category, dueDate, notes} = form;
  const {control, formState, handleSubmit, resetField} = useForm({
    defaultValues: {title, issuer: issuer ?? '', category, dueDate, notes},
    resolver: yupResolver(detailsRules),
  });
  const save = useRequest(saveDetails);
  const guard = useLeaveGuard(formState.isDirty);
  const titleTyped = useRef(false);

  // The form's heading may be read after this screen opens. It never replaces typing.
  useEffect(() => {
    if (!titleTyped.current) {
      resetField('title', {defaultValue: title});
    }
  }, [resetField, title]);

  const submit = handleSubmit(async details => {
    const {ok} = await save.run({
      formId: form.id,
      details,
      justImported,
      titleTyped: titleTyped.current,
    });
    if (ok) {
      guard.allow();
      onSaved();
    }
  });

  return (
    <>
      <Content>
        {justImported && (
          <Card>
            <Row gap={12}>
              <Thumbnail page={form.pages[0]} width={48} />
              <Column grow>
                <ReadingProgress form={form} />
              </Column>
            </Row>
          </Card>
        )}
        <DetailsFields
          control={control}
          suggestedCategory={form.suggestedCategory}
          onTitleTyped={() => (titleTyped.current = true)}
        />
      </Content>
      <BottomBar>
        <Button
          grow
          label={strings.general.save}
          busy={save.busy}
          onPress={() => submit()}
        />
      </BottomBar>
      {guard.question && (
        <Confirm
          {...guard.question}
          title={strings.details.discardTitle}
          message={strings.details.discardMessage}
        />
      )}
    </>
  );
};

const FormDetailsEdit = ({navigation, route}) => {
  const {formId, justImported = false, nextIds = []} = route.params;
  const {form, error, retry} = useStoredForm(formId);
  const openForm = useOpenForm();

  const moveOn = () => {
    const [nextId, ...laterIds] = nextIds;
    if (nextId) {
      const params = {formId: nextId, nextIds: laterIds, justImported};
      navigation.replace(routes.formDetailsEdit, params);
    } else if (justImported) {
      openForm(formId, {replace: true});
    } else {
      navigation.goBack();
    }
  };

  return (
    <Screen edges={ABOVE_BAR}>
      <TopBar
        title={strings.details.title}
        subtitle={nextIds.length && strings.details.remaining(nextIds.length)}
        onBack={navigation.goBack}
      />
      {form ? (
        <DetailsForm form={form} justImported={justImported} onSaved={moveOn} />
      ) : (
        <Waiting error={error} onRetry={retry} />
      )}
    </Screen>
  );
};

export default FormDetailsEdit;
