import { formatAddressLines, type PostalAddress } from '../domain/addresses';
import { getCountryName } from '../domain/countries';
import { useAppContext } from '../state/appContext';
import { useSettings } from '../state/settings';

/** Returns the lines of `address` for a screen, ending with the country when it is abroad. */
export function useAddressLines(address: PostalAddress): string[] {
  const { locale } = useAppContext();
  const { senderCountryCode } = useSettings();
  const { countryCode } = address;
  const lines = formatAddressLines(address);
  const isAbroad = lines.length > 0 && countryCode !== '' && countryCode !== senderCountryCode;
  return isAbroad ? [...lines, getCountryName(countryCode, locale.language)] : lines;
}
