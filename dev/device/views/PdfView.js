import {useEffect, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {createPdfs} from 'services/pdf';
import {files} from '../files';
import {createPdfRenderer} from '../pdfRenderer';
import StoredImage from './StoredImage';

const pdfRenderer = createPdfRenderer(files, {drawsFieldValues: true});

const Page = ({path, index, onError}) => {
  const [picture, setPicture] = useState(null);
  useEffect(() => {
    const drawn = pdfRenderer.render(path, index, {longEdge: 1800});
    drawn.then(setPicture, onError);
    return () => {
      drawn.then(old => files.remove(old.path)).catch(() => {});
    };
  }, [index, onError, path]);

  const aspectRatio = picture ? picture.width / picture.height : 0.7;
  const Paper = picture ? StoredImage : View;
  return <Paper path={picture?.path} style={[styles.page, {aspectRatio}]} />;
};

const PdfView = ({path, style, onError}) => {
  const [pageCount, setPageCount] = useState(0);
  useEffect(() => {
    createPdfs({files})
      .use(path, pdf => pdf.pageCount)
      .then(setPageCount, onError);
  }, [onError, path]);

  return (
    <FlatList
      tabIndex={0}
      style={style}
      data={[...Array(pageCount).keys()]}
      initialNumToRender={2}
      windowSize={3}
      renderItem={({index}) => (
        <Page path={path} index={index} onError={onError} />
      )}
    />
  );
};

const styles = StyleSheet.create({
  page: {width: '100%', marginBottom: 10, backgroundColor: 'white'},
});

export default PdfView;
