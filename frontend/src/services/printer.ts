import { printAsync } from 'expo-print';

/** 80 mm, at 72 points to the inch. */
const PAPER_POINTS = 227;

export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html, width: PAPER_POINTS });
  } catch (thrown) {
    // iOS rejects when its dialog is closed without printing.
    if ((thrown as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE')
      throw thrown;
  }
}
