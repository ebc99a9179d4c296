import { useAppNavigation, type OrderFormParams } from '../navigation/routes';
import { assertOrderCapacity } from '../services/entitlement/orderLimit';
import { useAppContext } from '../state/appContext';
import { useAction } from './useAction';

/** Returns a function that opens the new-order form, or first the Upgrade sheet at the free limit. */
export function useNewOrder(): (params?: OrderFormParams) => void {
  const { database } = useAppContext();
  const navigation = useAppNavigation();
  const { runAction } = useAction();
  return (params = {}) =>
    runAction(async () => {
      await assertOrderCapacity(database, 1);
      navigation.navigate('OrderForm', params);
    });
}
