import {useState} from 'react';
import EmptyState from 'common/Message/EmptyState';
import Screen from 'common/Screen/Screen';
import TopBar from 'common/Screen/TopBar';
import useDeviceViews from 'hooks/useDeviceViews';
import useQuery from 'hooks/useQuery';
import strings from 'localization';
import {locateFile} from 'store/actions';
import styles from './styles';

/** Reads an attachment or an original PDF. */
const FileViewer = ({navigation, route: {params: file}}) => {
  const {PdfView, StoredImage} = useDeviceViews();
  const {value: path} = useQuery(locateFile, file.path);
  const [error, setError] = useState(null);
  const Reader = file.mime === 'application/pdf' ? PdfView : StoredImage;

  return (
    <Screen>
      <TopBar title={file.name} onBack={navigation.goBack} />
      {error ? (
        <EmptyState icon="info" text={strings.form.fileTrouble} />
      ) : (
        path && (
          <Reader
            path={path}
            resizeMode="contain"
            style={styles.reader}
            onError={setError}
          />
        )
      )}
    </Screen>
  );
};

export default FileViewer;
