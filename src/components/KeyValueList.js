import { Column } from './Column';

/** Stacks KeyValueRows. Its gap is twice a link's padding, so touch targets do not overlap. */
export function KeyValueList({ children }) {
  return <Column gap="xl">{children}</Column>;
}
