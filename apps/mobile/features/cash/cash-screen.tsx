import { queries } from '@fob/device';
import type { CashDay } from '@fob/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, SyncBadge, useAppNavigation, useLiveQuery, useSession } from '../../app';
import {
  Amount,
  Badge,
  Button,
  Figure,
  Inline,
  Notice,
  Panel,
  Row,
  Screen,
  SectionTitle,
  Stack,
  Text,
  Tile,
  TileGrid,
} from '../../ui';
import { useFormats, WorkMark } from '../../ui';
import type { CashRegister } from './opening-cash';
import { OpeningSheet } from './opening-sheet';
import { Difference, RegisterSum } from './register-figures';

function ClosedFigures({ cashDay }: { cashDay: CashDay }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  return (
    <>
      <Figure label={t('cash.counted')} value={money(cashDay.countedMinor ?? 0)} />
      <Difference minor={cashDay.differenceMinor ?? 0} />
      <Figure label={t('cash.handedIn')} value={money(cashDay.handedInMinor ?? 0)} />
      {cashDay.receivedMinor !== null && (
        <Figure label={t('cash.received')} value={money(cashDay.receivedMinor)} />
      )}
    </>
  );
}

function Summary({ register }: { register: CashRegister }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formats = useFormats();
  const [opening, setOpening] = useState(false);
  const { cashDay, amendment } = register;
  const closed = cashDay?.closedAt ? cashDay : undefined;
  return (
    <Stack padded>
      {register.unclosedDays.map((day) => (
        <Notice
          key={day}
          tone="waiting"
          message={t('cash.unclosed', { day: formats.day(day) })}
          onPress={() => navigation.navigate('CloseDay', { day })}
        />
      ))}
      {closed && (
        <Inline wrap>
          <Badge
            tone="good"
            icon="lock"
            label={t(closed.acceptedAt ? 'cash.accepted' : 'cash.closed')}
          />
          <WorkMark state={register.mark} />
        </Inline>
      )}
      <Panel>
        <RegisterSum figures={register} />
        {closed && <ClosedFigures cashDay={closed} />}
      </Panel>
      {amendment && (
        <Notice
          tone="waiting"
          message={t('cash.amendment', {
            collected: formats.money(amendment.collectedMinor),
            spent: formats.money(amendment.expensesMinor),
          })}
        />
      )}
      <TileGrid>
        <Tile
          icon="expense"
          label={t('expenses.title')}
          onPress={() => navigation.navigate('Expenses')}
        />
        {!closed && (
          <Tile icon="wallet" label={t('cash.setOpening')} onPress={() => setOpening(true)} />
        )}
      </TileGrid>
      {opening && <OpeningSheet register={register} onClose={() => setOpening(false)} />}
    </Stack>
  );
}

function Collections({ entries }: Pick<CashRegister, 'entries'>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <>
      <SectionTitle title={t('cash.collections')} />
      {entries.length === 0 && (
        <Stack padded>
          <Text color="inkSoft">{t('cash.noCollections')}</Text>
        </Stack>
      )}
      {entries.map(({ id, customerName, at, amountMinor, mark }) => (
        <Row
          key={id}
          title={customerName || t('cash.formerShop')}
          subtitle={formats.time(at)}
          trailing={<Amount minor={amountMinor} />}
        >
          <Inline>
            <WorkMark state={mark} />
          </Inline>
        </Row>
      ))}
    </>
  );
}

export function CashScreen(): ReactElement {
  const { t } = useTranslation();
  const { today } = useSession();
  const navigation = useAppNavigation();
  const result = useLiveQuery(queries.register(today));
  const open = result.data && !result.data.cashDay?.closedAt;
  return (
    <Screen
      body="flush"
      title={t('cash.title')}
      subtitle={useFormats().day(today)}
      actions={<SyncBadge />}
      footer={
        open && (
          <Button
            icon="lock"
            label={t('cash.closeDay')}
            onPress={() => navigation.navigate('CloseDay', { day: today })}
          />
        )
      }
    >
      <Loaded result={result}>
        {(register) => (
          <>
            <Summary register={register} />
            <Collections entries={register.entries} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
