import {Platform} from 'react-native';
import {Column} from 'common/Layout/Layout';
import Sheet from 'common/Sheet/Sheet';
import strings from 'localization';
import Point from './Point';
import styles from './styles';

const ICONS = {
  local: 'shieldCheck',
  sharing: 'share',
  backup: 'archive',
  lock: 'lock',
  ...(Platform.OS === 'android' && {google: 'scanLine'}),
};

const PrivacySheet = ({onClose}) => {
  const {title, points} = strings.settings.privacy;
  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap={20} style={styles.points}>
        {Object.entries(ICONS).map(([point, icon]) => (
          <Point key={point} icon={icon} {...points[point]} />
        ))}
      </Column>
    </Sheet>
  );
};

export default PrivacySheet;
