import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useColors } from './theme/colors';
import { radii } from './theme/tokens';

/** Returns the initials of the first two words, or one character of a name without letter case. */
function getInitials(name: string): string {
  const [first = '', second = ''] = (name.match(/[\p{L}\p{N}]+/gu) ?? []).map(
    (word) => [...word][0],
  );
  const hasLetterCase = first.toLowerCase() !== first.toUpperCase();
  return (hasLetterCase ? first + second : first).toUpperCase();
}

interface AvatarProps {
  name: string;
  size?: number;
  /** The background behind the avatar is `accentFill`, its own usual colour. */
  isOnTint?: boolean;
}

export function Avatar({ name, size = 44, isOnTint }: AvatarProps): ReactElement {
  const colors = useColors();
  const backgroundColor = isOnTint ? colors.surface : colors.accentFill;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        variant={size > 60 ? 'title' : 'callout'}
        weight="semibold"
        color="accent"
        maxFontSizeMultiplier={1}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
