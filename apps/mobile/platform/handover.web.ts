import { openPageFrame } from './page-frame.web';
import type { Handover, Paper } from './paper';
import { makePdf } from './pdf.web';

const LINK_LIFE_MS = 60_000;

function download(pdf: File): Handover {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(pdf);
  link.download = pdf.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE_MS);
  return 'saved';
}

export async function sharePdf(paper: Paper): Promise<Handover> {
  const pdf = await makePdf(paper);
  const shared = { files: [pdf], title: paper.subject };
  if (!navigator.canShare?.(shared)) return download(pdf);
  return navigator.share(shared).then(
    (): Handover => 'done',
    // Sharing is also refused when drawing took so long that the tap no longer counts.
    (error: Error) => (error.name === 'AbortError' ? 'done' : download(pdf)),
  );
}

/** A page cannot hand a file to a named app: WhatsApp is one of the share sheet's choices. */
export const sendPdfByWhatsApp = sharePdf;

/** This address opens the app where it is installed, and WhatsApp's own site elsewhere. */
export async function sendTextByWhatsApp(text: string): Promise<Handover> {
  open(`https://wa.me/?text=${encodeURIComponent(text)}`, '_blank', 'noopener');
  return 'done';
}

/** A `mailto:` link takes no attachment, so without a share sheet the PDF is saved beside it. */
export async function emailPdf(paper: Paper): Promise<Handover> {
  const outcome = await sharePdf(paper);
  const [subject, body] = [paper.subject, paper.summary].map(encodeURIComponent);
  if (outcome === 'saved') open(`mailto:?subject=${subject}&body=${body}`, '_blank', 'noopener');
  return outcome;
}

let printed: HTMLIFrameElement | undefined;

/** A phone's browser reads the frame after `print` has returned, so it stays until the next one. */
export async function printPaper({ html }: Paper): Promise<Handover> {
  printed?.remove();
  printed = (await openPageFrame(html)).frame;
  printed.contentWindow?.print();
  return 'done';
}
