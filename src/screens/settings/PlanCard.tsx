import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UpgradeSheet } from '../../components/upgrade/UpgradeSheet';
import { FREE_ORDER_LIMIT, getOrderUsage } from '../../services/entitlement/orderLimit';
import { useDatabaseQuery } from '../../state/queries';
import { useFormatters } from '../../state/settings';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { useSheets } from '../../ui/overlay/SheetHost';
import { ProgressBar } from '../../ui/ProgressBar';
import { Chevron, RowButton } from '../../ui/Row';
import { VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function PlanCard(): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { openSheet } = useSheets();
  const { data } = useDatabaseQuery(['plan'], ({ database }) => getOrderUsage(database));
  if (!data) return null;

  const { isPro, orderCount } = data;
  const usage = t(orderCount > FREE_ORDER_LIMIT ? 'upgrade.usageOverLimit' : 'upgrade.usage', {
    orderCount: formatNumber(orderCount),
    orderLimit: FREE_ORDER_LIMIT,
  });
  return (
    <Card>
      <RowButton onPress={() => openSheet(<UpgradeSheet />)}>
        <IconTile icon={isPro ? BadgeCheck : Sparkles} />
        <VStack isFlexible gap="sm">
          <VStack>
            <Text weight="semibold">{t(isPro ? 'upgrade.pro' : 'upgrade.upgradeOrRestore')}</Text>
            <Text variant="callout" color="secondaryText">
              {isPro ? t('upgrade.features.orders.title') : usage}
            </Text>
          </VStack>
          {!isPro && <ProgressBar fraction={orderCount / FREE_ORDER_LIMIT} />}
        </VStack>
        <Chevron />
      </RowButton>
    </Card>
  );
}
