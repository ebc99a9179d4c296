import {
  formatMailingAddress,
  toSenderAddress,
  type MailingAddress,
  type PostalAddress,
} from '../../domain/addresses';
import type { Customer } from '../../domain/entities';
import type { SenderInput } from '../../domain/inputs';
import { addHonorific, JAPANESE_HONORIFIC } from './honorifics';
import type { Paragraph } from './textFitting';

export type Addressee = PostalAddress & Pick<Customer, 'name' | 'honorific'>;

/** Returns both addresses of one item of mail. An addressee without a country is domestic. */
export function formatMailingAddresses(
  addressee: Addressee,
  sender: SenderInput,
): { to: MailingAddress; from: MailingAddress } {
  const countryCode = addressee.countryCode || sender.senderCountryCode;
  const honorific = addressee.honorific ?? (countryCode === 'JP' ? JAPANESE_HONORIFIC : '');
  const name = addHonorific(addressee.name, honorific);
  return {
    to: formatMailingAddress(name, { ...addressee, countryCode }, sender.senderCountryCode),
    from: formatMailingAddress(sender.senderName, toSenderAddress(sender), countryCode),
  };
}

export function hasSender(sender: SenderInput): boolean {
  return sender.senderName !== '' || sender.senderAddress !== '';
}

/** Returns the lines of `address` with its name, which is bold and `nameScale` times as large. */
export function toAddressParagraphs(address: MailingAddress, nameScale: number): Paragraph[] {
  const name = { text: address.name, isBold: true, scale: nameScale };
  const lines = address.lines.map((text) => ({ text }));
  const paragraphs = address.isNameLast ? [...lines, name] : [name, ...lines];
  return [...paragraphs, { text: address.country }].filter(({ text }) => text !== '');
}
