import { useQuery } from '@tanstack/react-query';
import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';

import { getDecimalCount, type AmountNotation } from '../domain/money';
import type { Settings } from '../domain/settings';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { getSettings } from '../services/settings/settings';
import { useAppContext } from './appContext';
import { useNow } from './currentTime';

interface SettingsState {
  settings: Settings;
  formatters: Formatters;
  amountNotation: AmountNotation;
}

const SettingsContext = createContext<SettingsState | null>(null);

/** Renders `children` once the settings are loaded, since no amount can be shown before that. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactElement | null {
  const context = useAppContext();
  const { locale } = context;
  const utcOffset = new Date(useNow()).getTimezoneOffset();
  const { data: settings } = useQuery({
    queryKey: ['settings'],
    queryFn: () => getSettings(context),
    throwOnError: (_error, query) => query.state.data === undefined,
  });

  const currency = settings?.currency;
  const formats = useMemo(
    () =>
      currency === undefined
        ? undefined
        : {
            formatters: createFormatters(locale, currency),
            amountNotation: {
              decimalCount: getDecimalCount(currency),
              decimalSeparator: locale.decimalSeparator,
            },
          },
    // eslint-disable-next-line react-hooks/exhaustive-deps -- Formatters capture the time zone.
    [currency, locale, utcOffset],
  );
  const state = useMemo(() => settings && formats && { settings, ...formats }, [settings, formats]);
  return state ? <SettingsContext value={state}>{children}</SettingsContext> : null;
}

function useSettingsState(): SettingsState {
  const state = use(SettingsContext);
  if (!state) throw new Error('settings hooks require a SettingsProvider');
  return state;
}

export function useSettings(): Settings {
  return useSettingsState().settings;
}

export function useFormatters(): Formatters {
  return useSettingsState().formatters;
}

export function useAmountNotation(): AmountNotation {
  return useSettingsState().amountNotation;
}
