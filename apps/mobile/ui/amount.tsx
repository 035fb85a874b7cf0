import type { Minor } from '@fob/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from './badge';
import { useFormats } from './locale-context';
import { Inline } from './stack';
import { Text, type TextProps } from './text';

export function Amount({
  minor,
  ...text
}: { minor: Minor } & Omit<TextProps, 'children'>): ReactElement {
  return (
    <Text bold {...text}>
      {useFormats().money(minor)}
    </Text>
  );
}

interface BalanceProps {
  /** Positive when the shop owes. */
  minor: Minor;
  testID?: string;
}

function sideOf(minor: Minor): { word: 'owes' | 'inCredit' | 'settled'; tone: 'owes' | 'good' } {
  if (minor > 0) return { word: 'owes', tone: 'owes' };
  return { word: minor < 0 ? 'inCredit' : 'settled', tone: 'good' };
}

/** Who owes whom, in a word and an amount. */
export function Balance({ minor, testID }: BalanceProps): ReactElement {
  const { t } = useTranslation();
  const { word, tone } = sideOf(minor);
  return (
    <Inline wrap gap="xs" testID={testID} style={{ rowGap: 0 }}>
      <Text size="caption" color={minor === 0 ? 'inkSoft' : tone}>
        {t(`ui.balance.${word}`)}
      </Text>
      {minor !== 0 && <Amount minor={Math.abs(minor)} color={tone} />}
    </Inline>
  );
}

/** A balance as a screen's headline, for the header's `hero`. */
export function HeaderBalance({ minor, testID = 'balance' }: BalanceProps): ReactElement {
  const { t } = useTranslation();
  const { word, tone } = sideOf(minor);
  return (
    <Inline wrap spread testID={testID}>
      <Amount minor={Math.abs(minor)} size="headline" color="onHeader" />
      <Badge tone={tone} label={t(`ui.balance.${word}`)} />
    </Inline>
  );
}
