import { listCategories } from '../../api/catalog';
import { LabelPicker } from '../../components/sheet/LabelPicker';

export function CategoryPicker(props) {
  return <LabelPicker title="Choose a category" request={listCategories()} {...props} />;
}
