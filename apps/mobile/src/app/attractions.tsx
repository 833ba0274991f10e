import { LeisureScreen } from '../features/discover';

export default function AttractionsRoute() {
  return <LeisureScreen category="attraction" />;
}
