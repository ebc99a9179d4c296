import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { QueryView } from '../../components/QueryView';
import { useAction } from '../../components/useAction';
import { listStatuses } from '../../database/queries/statuses';
import type { Status } from '../../domain/entities';
import { useAppNavigation } from '../../navigation/routes';
import { reorderStatuses } from '../../services/statuses/reorderStatuses';
import { useAppContext } from '../../state/appContext';
import { useDatabaseQuery } from '../../state/queries';
import { IconButton, TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ColorDot } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { ActionRow } from '../../ui/Row';
import { ScrollContent } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { HStack, VStack } from '../../ui/Stack';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/theme/tokens';

export function StatusesScreen(): ReactElement {
  const query = useDatabaseQuery(['statuses'], ({ database }) => listStatuses(database));
  return <QueryView query={query}>{(statuses) => <StatusList statuses={statuses} />}</QueryView>;
}

function StatusList({ statuses }: { statuses: Status[] }): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const navigation = useAppNavigation();
  const { runAction } = useAction();
  const [showsArrows, setShowsArrows] = useState(false);

  function moveStatus(fromIndex: number, toIndex: number): void {
    const ids = statuses.map((status) => status.id);
    ids.splice(toIndex, 0, ...ids.splice(fromIndex, 1));
    runAction(() => reorderStatuses(context, ids));
  }

  function renderStatus({ item: status, index }: { item: Status; index: number }): ReactElement {
    const { id, name, color, countsAsSales, isFinished } = status;
    const flags = [
      t(countsAsSales ? 'statuses.countsAsSales' : 'statuses.notSales'),
      isFinished && t('statuses.finished'),
    ];
    return (
      <Card>
        <HStack>
          <VStack isFlexible>
            <ActionRow
              labelColor="text"
              leading={<ColorDot color={color} />}
              label={name}
              description={flags.filter(Boolean).join(' · ')}
              onPress={() => navigation.navigate('StatusForm', { id })}
            />
          </VStack>
          {showsArrows ? (
            <>
              <IconButton
                icon={ChevronUp}
                label={t('statuses.moveUp', { name })}
                isDisabled={index === 0}
                onPress={() => moveStatus(index, index - 1)}
              />
              <IconButton
                icon={ChevronDown}
                label={t('statuses.moveDown', { name })}
                isDisabled={index === statuses.length - 1}
                onPress={() => moveStatus(index, index + 1)}
              />
            </>
          ) : (
            <Sortable.Handle>
              <View style={styles.handle}>
                <Icon icon={GripVertical} color="secondaryText" />
              </View>
            </Sortable.Handle>
          )}
        </HStack>
      </Card>
    );
  }

  return (
    <ScrollContent>
      <Section
        title={t('statuses.order')}
        footer={t('statuses.orderHint')}
        action={
          <TextButton
            label={t(showsArrows ? 'common.done' : 'statuses.reorder')}
            onPress={() => setShowsArrows(!showsArrows)}
          />
        }
      >
        <Sortable.Grid
          data={statuses}
          renderItem={renderStatus}
          rowGap={spacing.sm}
          customHandle
          dragActivationDelay={0}
          activeItemScale={1.02}
          overDrag="vertical"
          onDragStart={() => context.haptics.playFeedback('selection')}
          onDragEnd={({ fromIndex, toIndex }) => moveStatus(fromIndex, toIndex)}
        />
      </Section>
      <Card>
        <ActionRow
          icon={CirclePlus}
          label={t('statuses.add')}
          onPress={() => navigation.navigate('StatusForm', {})}
        />
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  handle: { alignItems: 'center', justifyContent: 'center', width: MIN_TOUCH_SIZE, height: 60 },
});
