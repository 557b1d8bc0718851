import {useState} from 'react';
import MarkedFormScreen from '../PageCanvas/MarkedFormScreen';
import {Viewer} from '../PageViewer/PageViewer';
import Editor from './Editor';

// This is settled on arrival: archiving the form later must not drop unsaved marks.
const EditorOrViewer = props => {
  const [readOnly] = useState(props.form.status === 'archived');
  return readOnly ? <Viewer {...props} /> : <Editor {...props} />;
};

const PageEditor = props => (
  <MarkedFormScreen {...props} Body={EditorOrViewer} />
);

export default PageEditor;
