let sheet: HTMLIFrameElement | undefined;

/** On the web expo-print prints the app's own page, so the ticket gets a frame. */
export function printPage(html: string): Promise<void> {
  sheet?.remove();
  const frame = (sheet = document.createElement('iframe'));
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.ariaHidden = 'true';
  frame.tabIndex = -1;
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame.srcdoc = html;
  return new Promise<void>((resolve) => {
    frame.onload = () => resolve();
    document.body.append(frame);
  }).then(() => frame.contentWindow?.print());
}
