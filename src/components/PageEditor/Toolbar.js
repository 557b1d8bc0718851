import ToolButton from 'common/Button/ToolButton';
import {Row} from 'common/Layout/Layout';
import strings from 'localization';
import styles from './styles';

const ICONS = {
  text: 'type',
  ink: 'penLine',
  highlight: 'highlighter',
  signature: 'signature',
};

const Toolbar = ({tool, onChoose}) => (
  <Row gap={4} role="toolbar" style={styles.tools}>
    {Object.entries(ICONS).map(([name, icon]) => (
      <ToolButton
        key={name}
        onInk
        icon={icon}
        label={strings.editor.tools[name]}
        active={name === tool}
        accessibilityState={{selected: name === tool}}
        style={styles.tool}
        onPress={() => onChoose(name)}
      />
    ))}
  </Row>
);

export default Toolbar;
