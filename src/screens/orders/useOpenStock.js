import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that opens the dealer's stock of one line of `order`. A sheet's content
 * renders in a portal, outside the stack, so call this hook above the sheet.
 */
export function useOpenStock(order) {
  const navigation = useNavigation();
  return (line) =>
    navigation.push('InventoryList', {
      dealer: { id: order.dealerId, name: order.dealerName },
      product: { id: line.productId, name: line.productName },
    });
}
