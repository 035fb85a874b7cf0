import type { CatalogProduct } from '@fob/device';
import type { Item, Milli, Minor, Percent } from '@fob/domain';
import { useTranslation } from 'react-i18next';
import { useFormats, joinParts } from '../../ui';

interface GoodsWords {
  name(item: CatalogProduct | undefined): string;
  /** "Carton of 24". */
  pack(pack: NonNullable<Item['pack']>): string;
  /** "Rs 50.00 / pc", or the price alone where there is no unit. */
  rate(priceMinor: Minor, unit?: string): string;
  /** The rate on an order's or an invoice's line, with its pack or unit. */
  chargedRate(item: Item, product: CatalogProduct | undefined): string;
  /** "12 pc". */
  quantity(qtyMilli: Milli, unit?: string): string;
  percent(percent: Percent): string;
}

export function useGoodsWords(): GoodsWords {
  const { t } = useTranslation();
  const formats = useFormats();
  const words: GoodsWords = {
    // Keeps a size such as "170 g" on one line.
    name: (item) =>
      item?.product.name.replace(/(\d) (?=\S{1,3}$)/, '$1\u00A0') ?? t('orders.unknownProduct'),
    pack: ({ name, factor }) => t('orders.packOf', { name, factor }),
    rate: (priceMinor, unit) => {
      const price = formats.money(priceMinor);
      return unit ? t('orders.rate', { price, unit }) : price;
    },
    chargedRate: ({ priceMinor, pack }, product) =>
      pack
        ? joinParts(words.pack(pack), words.rate(priceMinor))
        : words.rate(priceMinor, product?.unit),
    quantity: (qtyMilli, unit) => `${formats.quantity(qtyMilli)} ${unit ?? ''}`.trim(),
    percent: (percent) => t('orders.percent', { percent }),
  };
  return words;
}
