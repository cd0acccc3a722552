let frame: HTMLIFrameElement | undefined;

/**
 * On the web expo-print prints the app itself, so the page is printed from a hidden frame. The frame stays
 * until the next print, since the print dialog may still be open.
 */
export function printPage(html: string): Promise<void> {
  frame?.remove();
  const page = Object.assign(document.createElement('iframe'), { name: 'print', srcdoc: html, inert: true });
  page.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame = page;
  return new Promise((resolve) => {
    page.addEventListener('load', () => resolve(page.contentWindow?.print()));
    document.body.append(page);
  });
}
