export const preparePdf = async ({pdfExport}, {formId, withProofs}) => ({
  ...(await pdfExport.prepare(formId, {withProofs})),
  withProofs,
});

export const sharePdf = ({pdfExport}, path) => pdfExport.share(path);
