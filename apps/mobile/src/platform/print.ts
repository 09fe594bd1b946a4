import { printAsync } from "expo-print";

/** In points. iOS lays the page out before the paper is chosen, and takes no margins from the CSS. */
const A4 = { width: 595, height: 842, margins: { top: 22, right: 22, bottom: 22, left: 22 } };

/** Opens the system's print dialog on a page of HTML. From there it can also be saved as a PDF. */
export async function print(html: string): Promise<void> {
  try {
    await printAsync({ html, ...A4 });
  } catch (error) {
    // How iOS reports that the person closed the dialog.
    if ((error as { code?: string }).code !== "ERR_PRINT_INCOMPLETE") throw error;
  }
}
