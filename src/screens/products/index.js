import { listProducts } from '../../api/catalog';
import { BrandListScreen } from './BrandListScreen';
import { ProductFormScreen } from './ProductFormScreen';
import { ProductListScreen } from './ProductListScreen';

export const productsModule = {
  drawerScreens: { Products: ProductListScreen },
  stackScreens: {
    ProductList: ProductListScreen,
    ProductForm: ProductFormScreen,
    BrandList: BrandListScreen,
  },
  listPrefetchRequests: () => [listProducts()],
};
