import { documentSummary, type TradeDocument } from '@fob/documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  emailPdf,
  printPaper,
  sendPdfByWhatsApp,
  sendTextByWhatsApp,
  sharePdf,
} from '../../platform/handover';
import type { Handover, Paper } from '../../platform/paper';
import {
  Arch,
  Button,
  type IconName,
  Inline,
  Text,
  Touchable,
  useColors,
  useToast,
} from '../../ui';
import { useSingleFlight } from '../../ui/use-single-flight';
import { paperOf } from './paper';

const ARCH_WIDTH = 40;

interface WayProps {
  icon: IconName;
  label: string;
  onPress(): Promise<void>;
}

function Way({ icon, label, onPress }: WayProps): ReactElement {
  const { run, busy } = useSingleFlight(onPress);
  const { cobalt } = useColors();
  return (
    <Touchable aria-busy={busy} onPress={run} style={{ flex: 1, alignItems: 'center' }}>
      <Arch icon={icon} tone={busy ? 'solid' : 'cobalt'} width={ARCH_WIDTH} />
      {busy && (
        <ActivityIndicator aria-hidden color={cobalt} style={{ position: 'absolute', end: 0 }} />
      )}
      <Text bold size="caption" color="cobalt" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** The ways in which a document reaches the shop. */
export function HandoverBar({ document }: { document: TradeDocument }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const by = (way: (paper: Paper) => Promise<Handover>) => async (): Promise<void> => {
    const outcome = await way(await paperOf(document));
    if (outcome !== 'done')
      toast(t(`documents.outcome.${outcome}`), outcome === 'saved' ? 'good' : 'owes');
  };
  return (
    <Inline gap="xs" align="flex-start">
      <Way icon="printer" label={t('documents.print')} onPress={by(printPaper)} />
      <Way icon="message" label={t('documents.whatsapp')} onPress={by(sendPdfByWhatsApp)} />
      <Way icon="share" label={t('documents.share')} onPress={by(sharePdf)} />
      <Way icon="email" label={t('documents.email')} onPress={by(emailPdf)} />
    </Inline>
  );
}

/** WhatsApp drops a PDF's caption, so the summary goes as a message of its own. */
export function SummaryButton({ document }: { document: TradeDocument }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      kind="secondary"
      icon="message"
      label={t('documents.whatsappText')}
      onPress={() => sendTextByWhatsApp(documentSummary(document))}
    />
  );
}
