import {useEffect, useState} from 'react';
import {Image} from 'react-native';
import {files} from '../files';

const dataUrlOf = blob =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

const StoredImage = ({path, onError, ...props}) => {
  const [{uri, error}, setLoaded] = useState({});

  useEffect(() => {
    let shown = true;
    files
      .blob(path)
      .then(dataUrlOf)
      .then(
        url => shown && setLoaded({uri: url}),
        fault => shown && setLoaded({error: fault}),
      );
    return () => {
      shown = false;
    };
  }, [path]);

  useEffect(() => {
    if (error) {
      onError?.({nativeEvent: {error}});
    }
  }, [error, onError]);

  return <Image {...props} source={uri && {uri}} onError={onError} />;
};

export default StoredImage;
