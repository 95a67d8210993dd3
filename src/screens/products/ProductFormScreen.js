import { getProduct } from '../../api/catalog';
import { FormLoader } from '../../components/form/FormLoader';
import { ProductForm } from './ProductForm';

/** The params `brand` and `category` prefill a new product. */
export function ProductFormScreen({ route }) {
  const { productId, ...initialValues } = route.params ?? {};
  const title = productId ? 'Edit product' : 'New product';

  return (
    <FormLoader title={title} request={productId && getProduct(productId)}>
      {(product) => <ProductForm title={title} product={product} initialValues={initialValues} />}
    </FormLoader>
  );
}
