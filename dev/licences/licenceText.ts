export interface LicenceParts {
  copyright: string;
  /** The terms, with one line for each paragraph so that a narrow screen can wrap them. */
  text: string;
}

/** A wrapped line of the terms can also start with "copyright", but no year or symbol follows it. */
const COPYRIGHT_LINE = /^\W*copyright:? (\(c\)|©|\d{4}|<year>).*$/gim;
const MIT_TITLE_LINE = /^\W*(the )?mit licen[cs]e( \(mit\))?\W*$/gim;
/** Apache-2.0 ends with instructions for authors, which are not part of its terms. */
const APACHE_APPENDIX = /APPENDIX: How to apply[^]*/;

/** Separates the copyright lines of a licence file from its terms, which many packages then share. */
export function splitLicenceText(fileText: string): LicenceParts {
  const text = fileText.replaceAll('\r', '');
  const copyrightLines = (text.match(COPYRIGHT_LINE) ?? []).map((line) => line.replace(/^\W+/, '').trim());
  const paragraphs = text
    .replace(APACHE_APPENDIX, '')
    .replace(COPYRIGHT_LINE, '')
    .replace(MIT_TITLE_LINE, '')
    .replace(/^\s*[-=]{4,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());

  return {
    copyright: [...new Set(copyrightLines)].join('\n'),
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}

/** Returns a key that is equal for texts that differ only in case, punctuation and layout. */
export function getTextKey(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}
