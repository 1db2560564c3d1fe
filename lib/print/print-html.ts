import { printAsync } from 'expo-print';

/** iOS takes its margins from here, and Android from the page's `@page` rule. */
const A4_POINTS = { width: 595, height: 842, margins: { top: 34, right: 34, bottom: 34, left: 34 } };

/** Opens the system print dialog. Cancelling it, which iOS reports as an error, is not a failure. */
export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, ...A4_POINTS });
  } catch (error) {
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
