// Indexing the whole package by name would bundle every icon.
export {
  Banknote,
  Bike,
  Camera,
  CarFront,
  Cctv,
  Cigarette,
  ClipboardCheck,
  Construction,
  Cross,
  Landmark,
  Shield,
  ShoppingBag,
  Siren,
  SquareParking,
  TriangleAlert,
} from 'lucide-react';
