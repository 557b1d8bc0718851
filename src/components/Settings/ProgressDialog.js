import {useState} from 'react';
import {ActivityIndicator, View} from 'react-native';
import Button from 'common/Button/Button';
import {Row} from 'common/Layout/Layout';
import ProgressBar from 'common/Progress/ProgressBar';
import {Layer} from 'common/Sheet/Layers';
import sheetStyles from 'common/Sheet/styles';
import {Body, Caption, Heading} from 'common/Typography/Typography';
import useRequest from 'hooks/useRequest';
import strings from 'localization';
import {stopBackup} from 'store/actions';
import {colors} from 'theme';

// A stray tap beside the dialog must not end minutes of work.
const stayOpen = () => {};

const ProgressDialog = ({stage, done, total}) => {
  const stop = useRequest(stopBackup);
  const [stopping, setStopping] = useState(false);
  const words = strings.settings.progress;

  return (
    <Layer onClose={stayOpen} animationIn="fadeIn" animationOut="fadeOut">
      <View
        role="dialog"
        aria-modal
        aria-label={words[stage]}
        style={[sheetStyles.dialog, sheetStyles.dialogBody]}>
        <Row spread>
          <Heading
            role="heading"
            aria-live="polite"
            maxFontSizeMultiplier={1.4}>
            {words[stage]}
          </Heading>
          <ActivityIndicator color={colors.accent} aria-hidden />
        </Row>
        <Body color="quiet">{words.stay}</Body>
        {total > 0 && (
          <>
            <ProgressBar label={words[stage]} done={done} total={total} />
            <Caption>{words.count(done, total)}</Caption>
          </>
        )}
        <Button
          kind="outline"
          label={words.stop}
          busy={stopping}
          style={sheetStyles.answers}
          onPress={() => {
            setStopping(true);
            stop.run();
          }}
        />
      </View>
    </Layer>
  );
};

export default ProgressDialog;
