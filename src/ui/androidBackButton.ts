import { noop } from 'es-toolkit/function/noop';
import { BackHandler, Platform } from 'react-native';

/** Has Android's back button call `onPress` instead of navigating. Returns the unsubscriber. */
export function subscribeToBackButton(onPress: () => void): () => void {
  if (Platform.OS !== 'android') return noop;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
}
