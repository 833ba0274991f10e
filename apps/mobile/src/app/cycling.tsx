import { LeisureScreen } from '../features/discover';

export default function CyclingRoute() {
  return <LeisureScreen category="cycling" />;
}
