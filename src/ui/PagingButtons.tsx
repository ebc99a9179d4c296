import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './Button';
import { HStack } from './Stack';

interface PagingButtonsProps {
  unit: 'year' | 'month' | 'page' | 'photo';
  /** A direction without a handler is disabled. */
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
}

export function PagingButtons({ unit, onPrevious, onNext }: PagingButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HStack>
      <IconButton
        icon={ChevronLeft}
        label={t(`common.previous.${unit}`)}
        isDisabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <IconButton
        icon={ChevronRight}
        label={t(`common.next.${unit}`)}
        isDisabled={!onNext}
        onPress={() => onNext?.()}
      />
    </HStack>
  );
}
