import { LeisureScreen } from '../features/discover';
import { AddPlaceButton } from '../features/submissions';

export default function AttractionsRoute() {
  return <LeisureScreen category="attraction" footer={<AddPlaceButton category="attraction" />} />;
}
