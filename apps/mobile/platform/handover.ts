import { Directory, type File } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';
import { printAsync } from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Linking, Platform, Share as TextShare } from 'react-native';
import Share, { Social } from 'react-native-share';
import { type Handover, type Paper, PDF_TYPE } from './paper';
import { makePdf } from './pdf';

const WHATSAPPS = [
  { id: 'com.whatsapp', social: Social.Whatsapp },
  { id: 'com.whatsapp.w4b', social: Social.Whatsappbusiness },
] as const;

function codeOf(error: unknown): string {
  return String(Reflect.get(Object(error), 'code'));
}

async function saveToFiles(pdf: File): Promise<Handover> {
  try {
    const folder = await Directory.pickDirectoryAsync();
    folder.createFile(pdf.name, PDF_TYPE).write(await pdf.bytes());
    return 'saved';
  } catch (error) {
    if (codeOf(error).includes('CANCEL')) return 'done';
    throw error;
  }
}

async function openShareSheet(pdf: File, dialogTitle: string): Promise<Handover> {
  if (!(await Sharing.isAvailableAsync())) return saveToFiles(pdf);
  return Sharing.shareAsync(pdf.uri, {
    mimeType: PDF_TYPE,
    UTI: 'com.adobe.pdf',
    dialogTitle,
  }).then(
    (): Handover => 'done',
    () => saveToFiles(pdf),
  );
}

export async function sharePdf(paper: Paper): Promise<Handover> {
  return openShareSheet(await makePdf(paper), paper.subject);
}

/** Only Android can hand a file to a named app, and it opens the store if that app is absent. */
export async function sendPdfByWhatsApp(paper: Paper): Promise<Handover> {
  const pdf = await makePdf(paper);
  for (const { id, social } of Platform.OS === 'android' ? WHATSAPPS : []) {
    if (!(await Share.isPackageInstalled(id)).isInstalled) continue;
    await Share.shareSingle({ social, url: pdf.uri, type: PDF_TYPE, useInternalStorage: true });
    return 'done';
  }
  return openShareSheet(pdf, paper.subject);
}

export async function sendTextByWhatsApp(text: string): Promise<Handover> {
  await Linking.openURL(`whatsapp://send?text=${encodeURIComponent(text)}`).catch(() =>
    TextShare.share({ message: text }),
  );
  return 'done';
}

export async function emailPdf(paper: Paper): Promise<Handover> {
  const pdf = await makePdf(paper);
  const { subject, summary: body } = paper;
  if (!(await MailComposer.isAvailableAsync())) return openShareSheet(pdf, subject);
  // Android calls mail available even when no app can send it.
  return MailComposer.composeAsync({ subject, body, attachments: [pdf.uri] }).then(
    (): Handover => 'done',
    () => openShareSheet(pdf, subject),
  );
}

/** Opens the system's print dialog, which lists the printers that it can find. */
export async function printPaper(paper: Paper): Promise<Handover> {
  const pdf = await makePdf(paper);
  try {
    await printAsync({ uri: pdf.uri });
    return 'done';
  } catch (error) {
    if (codeOf(error) === 'ERR_PRINT_INCOMPLETE') return 'done';
    if (codeOf(error) === 'ERR_PRINTING_JOB_FAILED') return 'noPrinter';
    throw error;
  }
}
