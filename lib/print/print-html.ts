import { printAsync } from 'expo-print';

const A4_POINTS = { width: 595, height: 842 };

/** Opens the system print dialog. Cancelling it, which iOS reports as an error, is not a failure. */
export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, ...A4_POINTS });
  } catch (error) {
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
