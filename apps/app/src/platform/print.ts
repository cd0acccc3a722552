import { printAsync } from 'expo-print';

/** Opens the platform's print dialog, which can also save a PDF. */
export async function printPage(html: string): Promise<void> {
  await printAsync({ html }).catch((error: { code?: string }) => {
    // This is how iOS reports a dialog that the user closed.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
