/** URLs that hand a customer's contact details to the system's apps. */

/** Keeps only what can be dialled, so that no other text reaches the URL. */
export function buildPhoneUrl(phone: string): string {
  // The `(0)` in `+44 (0)20 …` is dialled only from inside the country.
  const [number = ''] =
    /\+?\d[\d\s().‐-―−ー/-]*/.exec(phone.normalize('NFKC').replace(/^\(|\(0\)/g, '')) ?? [];
  return `tel:${number.replace(/[^\d+]/g, '')}`;
}

/** Encodes the address, so that `?` or `&` in it cannot add a header to the message. */
export function buildEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}
