import {useState} from 'react';
import {PixelRatio} from 'react-native';
import EmptyState from 'common/Message/EmptyState';
import Waiting from 'common/Message/Waiting';
import Screen from 'common/Screen/Screen';
import TopBar from 'common/Screen/TopBar';
import Zoomable from 'common/Zoomable/Zoomable';
import useDeviceViews from 'hooks/useDeviceViews';
import usePagePicture from 'hooks/usePagePicture';
import useQuery from 'hooks/useQuery';
import strings from 'localization';
import {locateFile} from 'store/actions';
import styles from './styles';

const Pdf = ({path}) => {
  const {PdfView} = useDeviceViews();
  const {value: located} = useQuery(locateFile, path);
  const [error, setError] = useState(null);
  if (error) {
    return <EmptyState icon="info" text={strings.form.fileTrouble} />;
  }
  return located ? (
    <PdfView path={located} style={styles.reader} onError={setError} />
  ) : null;
};

const Picture = ({path}) => {
  const {StoredImage} = useDeviceViews();
  const page = {sourcePath: path, kind: 'image', turn: 0};
  const {value: picture, error, retry} = usePagePicture(page, 'full');
  if (!picture) {
    return <Waiting error={error} onRetry={retry} />;
  }
  const density = PixelRatio.get();
  return (
    <Zoomable
      size={{width: picture.width / density, height: picture.height / density}}>
      <StoredImage path={picture.path} style={styles.reader} />
    </Zoomable>
  );
};

/** Reads an attachment or an original PDF. */
const FileViewer = ({navigation, route: {params: file}}) => {
  const Reader = file.mime === 'application/pdf' ? Pdf : Picture;
  return (
    <Screen>
      <TopBar title={file.name} onBack={navigation.goBack} />
      <Reader path={file.path} />
    </Screen>
  );
};

export default FileViewer;
