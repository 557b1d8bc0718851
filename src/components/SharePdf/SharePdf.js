const SharePdf = () => null;

export default SharePdf;
