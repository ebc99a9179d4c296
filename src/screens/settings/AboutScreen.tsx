import { Image } from 'expo-image';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { expo as appConfig } from '../../../app.json';
import appIcon from '../../../assets/icon.png';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { ScrollContent } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';

const PRIVACY_POINTS = [
  { name: 'device', icon: Smartphone },
  { name: 'cloud', icon: CloudCheck },
  { name: 'tracking', icon: EyeOff },
  { name: 'export', icon: FileSpreadsheet },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <VStack style={styles.heading}>
        <Image source={appIcon} alt="" style={styles.icon} />
        <Text variant="heading">{appConfig.name}</Text>
        <Text variant="callout" color="secondaryText">
          {t('settings.about.version', { version: appConfig.version })}
        </Text>
      </VStack>
      <Section title={t('settings.about.promise')}>
        <Card>
          {PRIVACY_POINTS.map(({ name, icon }) => (
            <Row
              key={name}
              leading={<IconTile icon={icon} />}
              label={t(`settings.about.${name}.title`)}
              description={t(`settings.about.${name}.message`)}
            />
          ))}
        </Card>
      </Section>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingVertical: spacing.md },
  icon: { width: 88, height: 88, marginBottom: spacing.md, borderRadius: 20 },
});
