import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import Button from 'common/Button/Button';
import IconButton from 'common/Button/IconButton';
import {Column} from 'common/Layout/Layout';
import Waiting from 'common/Message/Waiting';
import BottomBar from 'common/Screen/BottomBar';
import TopBar from 'common/Screen/TopBar';
import useStoredForm from 'hooks/useStoredForm';
import strings from 'localization';
import {formatDate, joinFacts} from 'localization/formats';
import FormBody from './FormBody';
import FormSheets from './FormSheets';
import useFormPlaces from './useFormPlaces';

const ROOM_FOR_TOP_ACTIONS = 620;

/** Form Detail's content, as a screen of its own or beside the tablet's list. */
const FormPane = ({formId, onBack}) => {
  const {form, error, retry} = useStoredForm(formId);
  const {sheet, go} = useFormPlaces(formId);
  const {fontScale} = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const wide = width / fontScale >= ROOM_FOR_TOP_ACTIONS;

  const actions = form && [
    form.status !== 'archived' && (
      <Button
        key="edit"
        grow={!wide}
        icon="penLine"
        label={strings.form.openEditor}
        onPress={() => go.editor()}
      />
    ),
    <Button
      key="share"
      grow={!wide}
      kind="outline"
      icon="share"
      label={strings.form.sharePdf}
      onPress={() => go.sheet('share')}
    />,
  ];

  return (
    <Column
      grow
      testID="form-detail"
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      {form ? (
        <>
          <TopBar
            title={form.title}
            subtitle={joinFacts(
              form.issuer ?? form.category,
              form.dueDate && strings.form.due(formatDate(form.dueDate)),
            )}
            small={!wide}
            onBack={onBack}>
            {wide && actions.reverse()}
            <IconButton
              icon="ellipsis"
              label={strings.form.more}
              onPress={() => go.sheet('menu')}
            />
          </TopBar>
          <FormBody form={form} go={go} />
          {wide ? (
            <SafeAreaView edges={['bottom']} />
          ) : (
            <BottomBar>{actions}</BottomBar>
          )}
          <FormSheets form={form} sheet={sheet} go={go} onDeleted={onBack} />
        </>
      ) : (
        <>
          {onBack && <TopBar onBack={onBack} />}
          <Waiting error={error} onRetry={retry} />
        </>
      )}
    </Column>
  );
};

export default FormPane;
