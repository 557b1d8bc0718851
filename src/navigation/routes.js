export default {
  home: 'Home',
  search: 'Search',
  settings: 'Settings',
  /** {formId} */
  formDetail: 'FormDetail',
  /** {formId, justImported, nextIds} */
  formDetailsEdit: 'FormDetailsEdit',
  /** {formId, pageId, task}, where the task is 'sign', 'review' or none */
  pageEditor: 'PageEditor',
  /** {formId, pageId, boxes}, where the boxes are highlighted */
  pageViewer: 'PageViewer',
  /** {name, path, mime} of a stored file */
  fileViewer: 'FileViewer',
  signaturePad: 'SignaturePad',
};
