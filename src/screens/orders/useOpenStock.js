import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the dealer's stock of one line of `order`. */
export function useOpenStock(order) {
  const navigation = useNavigation();
  return (line) =>
    navigation.push('InventoryList', {
      dealer: { id: order.dealerId, name: order.dealerName },
      product: { id: line.productId, name: line.productName },
    });
}
