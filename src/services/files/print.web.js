// In a browser expo-print prints the app itself, so the page goes into a frame of its own, where no script may run.
export const printPage = (html) =>
  new Promise((resolve) => {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, tabIndex: -1 });
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.setAttribute('aria-hidden', 'true');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    frame.onload = () => {
      // The dialog may outlast `print`, so the frame stays until the next page replaces it.
      document.getElementById('printed-page')?.remove();
      frame.id = 'printed-page';
      frame.contentWindow.print();
      resolve();
    };
    document.body.append(frame);
  });
