import { LIMITS, type Id, type Milli, type Minor, type Offer, type Percent } from '@fob/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ChoiceInput,
  MoneyInput,
  PercentInput,
  PickInput,
  QuantityInput,
  Row,
  RowsInput,
  useText,
} from '../../kit';

const KINDS = ['free', 'slab', 'orderValue'] as const;

/** The fields of every kind at once, so that trying another kind loses nothing. */
export interface OfferValues {
  kind: Offer['kind'];
  productId: Id;
  buyMilli: Milli;
  freeProductId: Id | null;
  freeMilli: Milli;
  slabs: { fromMilli: Milli; fromMinor: Minor; percent: Percent }[];
}

const BLANK_SLAB = { fromMilli: null, fromMinor: null, percent: null };

export const BLANK_OFFER = {
  kind: 'free' as const,
  productId: null,
  buyMilli: null,
  freeProductId: null,
  freeMilli: null,
  slabs: [BLANK_SLAB],
};

export function offerOf({ kind, productId, slabs, ...free }: OfferValues): Offer {
  if (kind === 'orderValue') {
    return { kind, slabs: slabs.map(({ fromMinor, percent }) => ({ fromMinor, percent })) };
  }
  if (kind === 'slab') {
    return {
      kind,
      productId,
      slabs: slabs.map(({ fromMilli, percent }) => ({ fromMilli, percent })),
    };
  }
  const { buyMilli, freeProductId, freeMilli } = free;
  return { kind, productId, buyMilli, freeProductId: freeProductId ?? productId, freeMilli };
}

function FreeInputs(): ReactElement {
  const t = useText();
  return (
    <>
      <Row>
        <QuantityInput source="offer.buyMilli" label={t('schemes.buy')} isRequired positive />
        <QuantityInput
          source="offer.freeMilli"
          label={t('schemes.freeUnits')}
          isRequired
          positive
        />
      </Row>
      <PickInput
        list="products"
        source="offer.freeProductId"
        label={t('schemes.freeProduct')}
        hint={t('schemes.freeProductHint')}
      />
    </>
  );
}

function SlabInputs({ byValue }: { byValue: boolean }): ReactElement {
  const t = useText();
  return (
    <RowsInput
      source="offer.slabs"
      blank={BLANK_SLAB}
      addLabel={t('schemes.addSlab')}
      min={1}
      max={LIMITS.slabsPerScheme}
    >
      {(path) => (
        <>
          {byValue ? (
            <MoneyInput source={path('fromMinor')} label={t('schemes.fromValue')} isRequired />
          ) : (
            <QuantityInput
              source={path('fromMilli')}
              label={t('schemes.fromUnits')}
              isRequired
              positive
            />
          )}
          <PercentInput source={path('percent')} label={t('schemes.discount')} isRequired />
        </>
      )}
    </RowsInput>
  );
}

export function OfferInputs(): ReactElement {
  const t = useText();
  const kind = useWatch<{ offer: OfferValues }, 'offer.kind'>({ name: 'offer.kind' });
  const choices = KINDS.map((id) => ({ id, name: t(`schemes.${id}`) }));
  return (
    <>
      <ChoiceInput source="offer.kind" label={t('schemes.kind')} choices={choices} isRequired />
      {kind !== 'orderValue' && (
        <PickInput
          list="products"
          source="offer.productId"
          label={t('schemes.product')}
          isRequired
        />
      )}
      {kind === 'free' ? <FreeInputs /> : <SlabInputs byValue={kind === 'orderValue'} />}
    </>
  );
}
