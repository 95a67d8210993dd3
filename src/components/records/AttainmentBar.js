import { ProgressBar } from '../ProgressBar';

/** Sales against the monthly target. The bar turns green once the target is met. */
export function AttainmentBar({ attainmentPct }) {
  const fraction = attainmentPct / 100;
  return <ProgressBar fraction={fraction} color={fraction >= 1 ? 'chartGreen' : 'chartSlate'} />;
}
