import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ServiceError } from '../services/serviceError';
import { useAppContext } from '../state/appContext';
import { useSheets } from '../ui/overlay/SheetHost';
import { useToast } from '../ui/overlay/toasts';
import { getErrorMessage } from './errorMessages';
import { isProLimit } from './upgrade/proLimits';
import { UpgradeSheet } from './upgrade/UpgradeSheet';

interface ActionRunner {
  runAction: (action: () => Promise<unknown>) => void;
  isRunning: boolean;
}

/**
 * Runs what a tap asks for. A second tap is ignored while the first is running, and a failure is
 * shown. A refusal by the free tier opens the Upgrade sheet, and a purchase runs the action again.
 */
export function useAction(): ActionRunner {
  const { t } = useTranslation();
  const { errorLog, haptics } = useAppContext();
  const { openSheet } = useSheets();
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the state above has rendered.
  const isLocked = useRef(false);

  function runAction(action: () => Promise<unknown>): void {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    action()
      .catch((error: unknown) => {
        if (error instanceof ServiceError && isProLimit(error.code)) {
          openSheet(<UpgradeSheet limit={error.code} onUnlock={() => runAction(action)} />);
          return;
        }
        if (!(error instanceof ServiceError)) errorLog.logError(error);
        haptics.playFeedback('error');
        // The keyboard would cover the toast.
        Keyboard.dismiss();
        showToast({ message: getErrorMessage(t, error), tone: 'danger' });
      })
      .finally(() => {
        isLocked.current = false;
        setIsRunning(false);
      });
  }

  return { runAction, isRunning };
}
