import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {BackHandler, Platform} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import EmptyState from 'common/Message/EmptyState';
import PrivacyNote from 'common/Message/PrivacyNote';
import AboveKeyboard from 'common/Screen/AboveKeyboard';
import {FormPane, Library, SearchPane, SettingsPane} from 'components';
import useLayout from 'hooks/useLayout';
import strings from 'localization';
import {selectLibraryIsEmpty, selectPaneFormId} from 'store/selectors';
import Rail from './Rail';
import styles from './styles';

const DetailPane = () => {
  const formId = useSelector(selectPaneFormId);
  const noForms = useSelector(selectLibraryIsEmpty);
  return (
    <SafeAreaView edges={['top', 'right']} style={styles.detail}>
      {formId ? (
        <FormPane key={formId} formId={formId} />
      ) : (
        <EmptyState
          icon="fileCheck"
          text={strings.library[noForms ? 'paneHint' : 'chooseForm']}>
          <PrivacyNote />
        </EmptyState>
      )}
    </SafeAreaView>
  );
};

/** The tablet's home: the rail where it fits, a list, and the chosen form beside it. */
const SplitView = () => {
  const {rail} = useLayout();
  const [section, setSection] = useState('forms');
  const onBack = rail ? undefined : () => setSection('forms');
  const edges = rail ? ['top', 'bottom'] : ['top', 'bottom', 'left'];

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'android' && section !== 'forms') {
        const back = BackHandler.addEventListener('hardwareBackPress', () => {
          setSection('forms');
          return true;
        });
        return () => back.remove();
      }
    }, [section]),
  );

  return (
    <AboveKeyboard style={styles.panes}>
      {rail && <Rail section={section} onChoose={setSection} />}
      {section === 'settings' ? (
        <SafeAreaView edges={[...edges, 'right']} style={styles.whole}>
          <SettingsPane onBack={onBack} />
        </SafeAreaView>
      ) : (
        <>
          <SafeAreaView edges={edges} style={styles.list}>
            {section === 'search' ? (
              <SearchPane onBack={onBack} />
            ) : (
              <Library
                onSearch={() => setSection('search')}
                onSettings={rail ? undefined : () => setSection('settings')}
              />
            )}
          </SafeAreaView>
          <DetailPane />
        </>
      )}
    </AboveKeyboard>
  );
};

export default SplitView;
