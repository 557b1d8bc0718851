/** Reads PDFs. PDF.js takes a while to load, so that waits for the first one. */
export const createPdfs = ({files}) => {
  const open = async path => {
    const {openDocument} = await import('./document');
    return openDocument(files, path);
  };

  return {
    /** The caller closes the document. Codes: pdfLocked, pdfDamaged. */
    open,

    /** Runs `work(document)` and closes the document afterwards. */
    use: async (path, work) => {
      const document = await open(path);
      try {
        return await work(document);
      } finally {
        document.close();
      }
    },
  };
};
