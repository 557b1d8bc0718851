/** Whether `pages` are every page of the PDF at `path`, in order and unturned. */
export const isWholePdf = async (pdfs, path, pages) =>
  pages.every(
    ({kind, sourcePage, turn}, at) =>
      kind === 'pdf_page' && sourcePage === at && !turn,
  ) && pdfs.use(path, ({pageCount}) => pageCount === pages.length);
