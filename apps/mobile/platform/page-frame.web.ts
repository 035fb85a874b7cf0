import { PAGE } from '@fob/documents';

/** Lays a document out in an unseen frame as wide as a page. The caller removes the frame. */
export async function openPageFrame(
  html: string,
): Promise<{ frame: HTMLIFrameElement; page: Document }> {
  const frame = document.createElement('iframe');
  frame.setAttribute('aria-hidden', 'true');
  frame.setAttribute('scrolling', 'no');
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = `position:fixed;top:0;left:0;border:0;visibility:hidden;width:${PAGE.widthPx}px`;
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve, { once: true });
    document.body.append(frame);
  });
  const page = frame.contentDocument;
  if (!page) throw new Error('The document could not be laid out');
  await Promise.all([...page.fonts].map((font) => font.load()));
  return { frame, page };
}
