export type SystemSheet = { title: string; text: string };

let sheetListener: ((sheet: SystemSheet) => void) | null = null;

/** Shows a dialog in place of a system screen that a browser lacks. */
export async function showSystemSheet(title: string, text: string) {
  sheetListener?.({ title, text });
}

export function subscribeToSystemSheets(listener: (sheet: SystemSheet) => void) {
  sheetListener = listener;
  return () => {
    sheetListener = null;
  };
}
