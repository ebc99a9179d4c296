import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import Cloud from 'lucide-react-native/icons/cloud';
import Coins from 'lucide-react-native/icons/coins';
import FileDown from 'lucide-react-native/icons/file-down';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyRow } from '../../components/pickers/CurrencyRow';
import { formatDaysBefore } from '../../i18n/reminderText';
import { useAppNavigation } from '../../navigation/routes';
import { useSettings } from '../../state/settings';
import { Card } from '../../ui/Card';
import { LinkRow } from '../../ui/Row';
import { RootScreen, ScrollContent } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useSyncSummary } from '../sync/useSyncSummary';
import { PlanCard } from './PlanCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { remindersOn, defaultReminderDays, senderName } = useSettings();
  const sync = useSyncSummary();

  return (
    <RootScreen title={t('settings.title')}>
      <ScrollContent>
        <PlanCard />
        <Section title={t('settings.shop')}>
          <Card>
            <LinkRow
              icon={ListChecks}
              label={t('statuses.title')}
              onPress={() => navigation.navigate('Statuses')}
            />
            <LinkRow
              icon={Bell}
              label={t('reminders.title')}
              value={remindersOn ? formatDaysBefore(t, defaultReminderDays) : t('common.off')}
              onPress={() => navigation.navigate('Reminders')}
            />
            <LinkRow
              icon={House}
              label={t('settings.sender.title')}
              description={senderName || t('settings.sender.notSet')}
              onPress={() => navigation.navigate('SenderForm')}
            />
            <CurrencyRow icon={Coins} />
          </Card>
        </Section>
        <Section title={t('settings.data')}>
          <Card>
            <LinkRow
              icon={Cloud}
              label={t('sync.title')}
              description={sync.shortText}
              onPress={() => navigation.navigate('Sync')}
            />
            <LinkRow
              icon={Archive}
              label={t('backup.title')}
              onPress={() => navigation.navigate('Backup')}
            />
            <LinkRow
              icon={FileDown}
              label={t('dataImport.fromMarketplace')}
              onPress={() => navigation.navigate('Import')}
            />
            <LinkRow
              icon={Trash}
              label={t('trash.title')}
              onPress={() => navigation.navigate('RecentlyDeleted')}
            />
          </Card>
        </Section>
        <Card>
          <LinkRow
            icon={ShieldCheck}
            label={t('settings.about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </ScrollContent>
    </RootScreen>
  );
}
