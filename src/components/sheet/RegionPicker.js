import { listRegions } from '../../api/dealers';
import { LabelPicker } from './LabelPicker';

export function RegionPicker(props) {
  return <LabelPicker title="Choose a region" request={listRegions()} {...props} />;
}
