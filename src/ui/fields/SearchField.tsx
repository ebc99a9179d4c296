import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { ContentColumn } from '../Screen';
import { HStack } from '../Stack';
import { useColors } from '../theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens';
import { Input } from './Input';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <HStack gap="sm" style={[styles.field, { backgroundColor: colors.fill }]}>
      <Icon icon={Search} color="secondaryText" size={18} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="muted"
          icon={CircleX}
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </HStack>
  );
}

/** A search field fixed directly above a list. */
export function SearchBar(props: SearchFieldProps): ReactElement {
  return (
    <ContentColumn>
      <View style={styles.bar}>
        <SearchField {...props} />
      </View>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  field: { paddingStart: spacing.md, borderRadius: radii.field },
  bar: { paddingBottom: spacing.md },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
