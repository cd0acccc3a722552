import escape from 'escape-html';

// oxlint-disable-next-line no-control-regex
const NOT_IN_XML = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

/** Without the control characters that pasted text can bring, since one makes a whole file unreadable. */
export const textXml = (text: string): string => escape(text.replace(NOT_IN_XML, ''));
