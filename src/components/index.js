import routes from 'navigation/routes';
import FileViewer from './FileViewer/FileViewer';
import FormDetail from './FormDetail/FormDetail';
import FormDetailsEdit from './FormDetailsEdit/FormDetailsEdit';
import PageEditor from './PageEditor/PageEditor';
import PageViewer from './PageViewer/PageViewer';
import Search from './Search/Search';
import Settings from './Settings/Settings';
import SignaturePad from './SignaturePad/SignaturePad';

export {default as FormPane} from './FormDetail/FormPane';
export {default as ImportSheet} from './ImportSheet/ImportSheet';
export {default as Library} from './Library/Library';
export {SearchPane} from './Search/Search';
export {SettingsPane} from './Settings/Settings';
export {default as Startup} from './Startup/Startup';

export const screens = {
  [routes.fileViewer]: FileViewer,
  [routes.formDetail]: FormDetail,
  [routes.formDetailsEdit]: FormDetailsEdit,
  [routes.pageEditor]: PageEditor,
  [routes.pageViewer]: PageViewer,
  [routes.search]: Search,
  [routes.settings]: Settings,
  [routes.signaturePad]: SignaturePad,
};
