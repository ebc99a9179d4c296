/** The `tel:` and `mailto:` URLs of a customer's contact details. */

/** The `(` of `(+49) 30 …`, and the `(0)` of `+44 (0)20 …`, which only a domestic call dials. */
const UNDIALLED_PARTS = /^\(|\(0\)/g;

/** Digits and their separators. The match ends before other text, such as `ext. 12`. */
const PHONE_NUMBER = /\+?\d[\d\s().‐-―−ー/-]*/;

/** Keeps only the digits and the `+` of `phone`, so that no other text reaches the URL. */
export function buildPhoneUrl(phone: string): string {
  const normalizedPhone = phone.normalize('NFKC').replace(UNDIALLED_PARTS, '');
  const phoneNumber = PHONE_NUMBER.exec(normalizedPhone)?.[0] ?? '';
  return `tel:${phoneNumber.replace(/[^\d+]/g, '')}`;
}

/** Encodes the address, so that `?` or `&` in it cannot add a header to the message. */
export function buildEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}
