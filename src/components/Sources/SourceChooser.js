import {ActivityIndicator} from 'react-native';
import Button from 'common/Button/Button';
import {Row} from 'common/Layout/Layout';
import Notice from 'common/Message/Notice';
import {Note} from 'common/Typography/Typography';
import useRequest from 'hooks/useRequest';
import strings from 'localization';
import {describeError} from 'localization/formats';
import {openSystemSettings} from 'store/actions';
import {colors} from 'theme';
import SourceTiles from './SourceTiles';
import styles from './styles';

const MENDED_IN_SETTINGS = ['cameraDenied', 'photosDenied'];

/** The sources, under whatever went wrong with the last files: each {name, error}. */
const SourceChooser = ({problems, busy, compact, onChoose}) => {
  const openSettings = useRequest(openSystemSettings);
  return (
    <>
      {problems.map(({name, error}, at) => (
        <Notice key={at} title={name} text={describeError(error)}>
          {MENDED_IN_SETTINGS.includes(error.code) && (
            <Button
              kind="link"
              label={strings.importing.openSettings}
              onPress={() => openSettings.run()}
            />
          )}
        </Notice>
      ))}
      <SourceTiles compact={compact} disabled={busy} onChoose={onChoose} />
      {busy && (
        <Row aria-live="polite" style={styles.working}>
          <ActivityIndicator color={colors.accent} aria-hidden />
          <Note>{strings.importing.working}</Note>
        </Row>
      )}
    </>
  );
};

export default SourceChooser;
