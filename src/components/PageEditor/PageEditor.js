const PageEditor = () => null;

export default PageEditor;
