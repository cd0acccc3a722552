import { getLocales } from 'expo-localization';
import { printAsync } from 'expo-print';
import { afterDialogs } from './modal-turn';

/** In points. iOS lays a page out before a printer is chosen, and on US Letter unless told otherwise. */
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
/** A receipt printer's 58 mm. */
const ROLL = { width: 164, height: 595 };
/** The regions for which the Unicode CLDR gives US Letter. */
const USE_LETTER = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Opens the platform's print dialog, which can also save a PDF. */
export async function printPage(html: string, isRoll = false): Promise<void> {
  await afterDialogs();
  const sheet = USE_LETTER.includes(getLocales()[0].regionCode ?? '') ? LETTER : A4;
  await printAsync({ html, ...(isRoll ? ROLL : sheet) }).catch((error: { code?: string }) => {
    // This is how iOS reports a dialog that the user closed.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
