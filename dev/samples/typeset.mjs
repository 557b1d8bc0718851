import {PDFDocument, StandardFonts} from 'pdf-lib';

const A4 = [595, 842];
const MARGIN = 56;

/** An A4 PDF with a page for each text. A line that starts with "# " is a heading. */
export const typeset = async (...texts) => {
  const pdf = await PDFDocument.create();
  const regular = await pdf.embedFont(StandardFonts.Helvetica);
  const bold = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (const text of texts) {
    const page = pdf.addPage(A4);
    let y = A4[1] - MARGIN;
    for (const line of text.split('\n')) {
      const heading = line.startsWith('# ');
      const [font, size] = heading ? [bold, 20] : [regular, 11];
      y -= 1.5 * size;
      page.drawText(line.slice(heading ? 2 : 0), {x: MARGIN, y, font, size});
    }
  }
  return pdf.save();
};
