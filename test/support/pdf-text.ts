import { extractText } from 'unpdf';

/** Returns the text of every page, with each run of white space as one space. */
export async function extractPdfText(pdf: Uint8Array) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.join(' ').replace(/\s+/g, ' ');
}
