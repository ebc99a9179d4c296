import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCountryName, listCountryAliases, listCountryCodes } from '../../domain/countries';
import { useAppContext } from '../../state/appContext';
import { useSheets } from '../../ui/overlay/SheetHost';
import { LinkRow } from '../../ui/Row';
import { CodeSheet } from './CodeSheet';

interface CountryRowProps {
  countryCode: string;
  onSelect: (countryCode: string) => void;
}

export function CountryRow(props: CountryRowProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useAppContext();
  const { openSheet } = useSheets();
  return (
    <LinkRow
      label={t('customers.fields.country')}
      value={props.countryCode && getCountryName(props.countryCode, locale.language)}
      onPress={() => openSheet(<CountrySheet {...props} />)}
    />
  );
}

function CountrySheet({ countryCode, onSelect }: CountryRowProps): ReactElement {
  const { t } = useTranslation();
  const { language, regionCode } = useAppContext().locale;
  const options = useMemo(
    () =>
      listCountryCodes().map((id) => ({
        id,
        name: getCountryName(id, language),
        aliases: listCountryAliases(id),
      })),
    [language],
  );
  return (
    <CodeSheet
      title={t('customers.fields.country')}
      searchLabel={t('customers.searchCountries')}
      options={options}
      selectedCode={countryCode}
      suggestedCodes={[countryCode, regionCode]}
      onSelect={onSelect}
    />
  );
}
