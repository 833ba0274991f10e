import { LeisureScreen } from '../features/discover';
import { AddPlaceButton } from '../features/submissions';

export default function CyclingRoute() {
  return <LeisureScreen category="cycling" footer={<AddPlaceButton category="cycling" />} />;
}
