import type { LucideIcon } from 'lucide-react-native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasStoredAmounts } from '../../database/queries/settings';
import { CURRENCIES, getDecimalCount } from '../../domain/money';
import { formatCurrencyName } from '../../i18n/formatters';
import { changeCurrency } from '../../services/settings/currency';
import { useAppContext } from '../../state/appContext';
import { useSettings } from '../../state/settings';
import { Banner } from '../../ui/Banner';
import { useSheets } from '../../ui/overlay/SheetHost';
import { LinkRow } from '../../ui/Row';
import { spacing } from '../../ui/theme/tokens';
import { useAction } from '../useAction';
import { useConfirmation } from '../useConfirmation';
import { CodeSheet } from './CodeSheet';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'JPY', 'CAD', 'AUD'];

/** Shows the currency setting and changes it. */
export function CurrencyRow({ icon }: { icon?: LucideIcon }): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const { currency } = useSettings();
  const { openSheet } = useSheets();
  const confirm = useConfirmation();
  const { runAction } = useAction();

  async function selectCurrency(nextCurrency: string, hasAmounts: boolean): Promise<void> {
    if (nextCurrency === currency) return;
    const isConfirmed =
      !hasAmounts ||
      (await confirm({
        title: t('settings.currency.confirmTitle', { nextCurrency }),
        message: t('settings.currency.confirmMessage', { currency, nextCurrency }),
        confirmLabel: t('settings.currency.confirm'),
        isDestructive: false,
      }));
    if (isConfirmed) await changeCurrency(context, nextCurrency);
  }

  async function openCurrencySheet(): Promise<void> {
    const hasAmounts = await hasStoredAmounts(context.database);
    openSheet(
      <CurrencySheet
        hasAmounts={hasAmounts}
        onSelect={(nextCurrency) => runAction(() => selectCurrency(nextCurrency, hasAmounts))}
      />,
    );
  }

  return (
    <LinkRow
      icon={icon}
      label={t('settings.currency.title')}
      value={currency}
      onPress={() => runAction(openCurrencySheet)}
    />
  );
}

interface CurrencySheetProps {
  hasAmounts: boolean;
  onSelect: (currency: string) => void;
}

function CurrencySheet({ hasAmounts, onSelect }: CurrencySheetProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useAppContext();
  const { currency } = useSettings();
  const options = useMemo(
    () =>
      CURRENCIES.map((id) => {
        const decimalCount = getDecimalCount(id);
        const isUnavailable = hasAmounts && decimalCount !== getDecimalCount(currency);
        return {
          id,
          name: formatCurrencyName(id, locale),
          disabledReason: isUnavailable
            ? t('settings.currency.decimals', { decimalCount })
            : undefined,
        };
      }),
    [currency, hasAmounts, locale, t],
  );
  return (
    <CodeSheet
      title={t('settings.currency.title')}
      searchLabel={t('settings.currency.search')}
      options={options}
      selectedCode={currency}
      suggestedCodes={[currency, locale.currencyCode, ...COMMON_CURRENCIES]}
      header={
        <View style={hasAmounts && styles.header}>
          {hasAmounts && <Banner message={t('settings.currency.limited')} />}
        </View>
      }
      onSelect={onSelect}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
