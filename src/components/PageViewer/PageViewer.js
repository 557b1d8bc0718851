const PageViewer = () => null;

export default PageViewer;
