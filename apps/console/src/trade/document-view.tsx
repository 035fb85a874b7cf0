import { type DocumentFont, documentHtml, PAGE, type TradeDocument } from '@fob/documents';
import naskhUrl from '@fontsource-variable/noto-naskh-arabic/files/noto-naskh-arabic-arabic-wght-normal.woff2';
import nastaliqUrl from '@fontsource-variable/noto-nastaliq-urdu/files/noto-nastaliq-urdu-arabic-wght-normal.woff2';
import nunitoUrl from '@fontsource-variable/nunito/files/nunito-latin-wght-normal.woff2';
import Box from '@mui/material/Box';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { locale, Page, type PageProps } from '../kit';
import { PrintButton } from './print-button';

const FONTS = ([400, 800] as const).flatMap((weight): DocumentFont[] => [
  { family: 'Latin', weight, url: nunitoUrl },
  { family: 'Script', weight, url: locale === 'ur' ? nastaliqUrl : naskhUrl },
]);

interface DocumentPageProps extends Omit<PageProps, 'title'> {
  document: TradeDocument;
  /** Above the document. */
  children?: ReactNode;
}

/** A document exactly as it prints, which is also as the phone prints it. */
export function DocumentPage({
  document,
  actions,
  children,
  ...page
}: DocumentPageProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const [heightPx, setHeightPx] = useState<number>(PAGE.heightPx / 2);
  const title = `${document.title} \u2066${document.number}\u2069`;
  const followHeight = (): void => {
    const body = frame.current?.contentDocument?.body;
    // The page grows when its fonts arrive.
    if (body) new ResizeObserver(() => setHeightPx(body.offsetHeight + 1)).observe(body);
  };
  const allActions = (
    <>
      {actions}
      <PrintButton onClick={() => frame.current?.contentWindow?.print()} />
    </>
  );
  return (
    <Page {...page} title={title} actions={allActions}>
      {children}
      <Box sx={{ overflowX: 'auto' }}>
        <Box
          component="iframe"
          ref={frame}
          title={title}
          sandbox="allow-same-origin allow-modals"
          srcDoc={documentHtml(document, FONTS)}
          onLoad={followHeight}
          style={{ height: heightPx }}
          sx={{ width: PAGE.widthPx, boxSizing: 'content-box', border: 1, borderColor: 'divider' }}
        />
      </Box>
    </Page>
  );
}
