import type { Offer, Terms } from '../records';

export function offerKey(offer: Offer): string {
  if (offer.kind === 'free') {
    return [offer.productId, offer.buyMilli, offer.freeProductId, offer.freeMilli].join();
  }
  if (offer.kind === 'orderValue') return offer.slabs.map((s) => [s.fromMinor, s.percent]).join();
  return [offer.productId, offer.slabs.map((s) => [s.fromMilli, s.percent])].join('/');
}

export function sameTaxTerms(a: Terms, b: Terms): boolean {
  return (
    a.pricesIncludeTax === b.pricesIncludeTax &&
    (a.taxRounding ?? 'line') === (b.taxRounding ?? 'line') &&
    (a.furtherTaxPercent ?? 0) === (b.furtherTaxPercent ?? 0)
  );
}

export function sameTerms(a: Terms, b: Terms): boolean {
  const offers = ({ schemes = [] }: Terms): string =>
    schemes.map((s) => offerKey(s.offer)).join(' ');
  return sameTaxTerms(a, b) && offers(a) === offers(b);
}
