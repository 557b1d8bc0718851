import Button from 'common/Button/Button';
import TouchCard from 'common/Card/TouchCard';
import IconTile from 'common/Icon/IconTile';
import {Column, Row} from 'common/Layout/Layout';
import {Caption, Label} from 'common/Typography/Typography';
import useLayout from 'hooks/useLayout';
import strings from 'localization';
import styles from './styles';

const ICONS = {
  files: 'folderOpen',
  photos: 'images',
  scan: 'scanLine',
  paste: 'clipboardPaste',
};

/** The ways to bring a file in. `compact` leaves room for what came in already. */
const SourceTiles = ({onChoose, disabled, compact}) => {
  const {largeText} = useLayout();
  const {sources} = strings.importing;
  return (
    <Column gap={4}>
      <Row wrap gap={compact ? 8 : 12} style={styles.tiles}>
        {Object.entries(ICONS).map(([source, icon]) => (
          <TouchCard
            key={source}
            disabled={disabled}
            onPress={() => onChoose(source)}
            style={[
              styles.tile,
              (compact || largeText) && styles.compactTile,
              largeText && styles.wholeRow,
            ]}>
            <IconTile name={icon} size={compact ? 32 : 40} />
            <Column gap={2} style={styles.words}>
              <Label>{sources[source].name}</Label>
              {!compact && <Caption>{sources[source].hint}</Caption>}
            </Column>
          </TouchCard>
        ))}
      </Row>
      <Button
        kind="link"
        icon="camera"
        label={sources.camera.name}
        disabled={disabled}
        onPress={() => onChoose('camera')}
      />
    </Column>
  );
};

export default SourceTiles;
