import { printAsync } from 'expo-print';

/** Opens the system's print dialog, which can also save the page as a PDF. */
export async function printPage(html) {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS rejects when the user closes the dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
