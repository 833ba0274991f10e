export interface LoyaltyProgram {
  name: string;
  /** Approximates the brand's main colour. */
  color: string;
  /** The shop brands that `name` alone does not match. */
  brands?: readonly string[];
}

/** Common programmes in Hungary, by name. Barcode formats are not listed: they differ between issues of a card. */
export const LOYALTY_PROGRAMS: readonly LoyaltyProgram[] = [
  { name: 'Alma Patika', color: '#78B833' },
  { name: 'Auchan Bizalomkártya', color: '#D6180B', brands: ['Auchan'] },
  { name: 'BENU hűségkártya', color: '#1D3C8F' },
  { name: 'Coop Klub', color: '#E2231A' },
  { name: 'Decathlon', color: '#3643BA' },
  { name: 'dm active beauty', color: '#002878', brands: ['dm'] },
  { name: 'Douglas', color: '#9BDCD2' },
  { name: 'Fressnapf', color: '#00652D' },
  { name: 'Gyöngy Patikák', color: '#007A72' },
  { name: 'H&M', color: '#E50010' },
  { name: 'heyOBI', color: '#FF7E21', brands: ['OBI'] },
  { name: 'IKEA Family', color: '#0058A3', brands: ['IKEA'] },
  { name: 'Libri', color: '#00573F' },
  { name: 'Lidl Plus', color: '#0050AA' },
  { name: 'MediaMarkt', color: '#DF0000', brands: ['Media Markt'] },
  { name: 'MOL Move', color: '#6AB023' },
  { name: 'Müller', color: '#F16426' },
  { name: 'MySPAR', color: '#157946', brands: ['SPAR', 'INTERSPAR'] },
  { name: 'OMV MyStation', color: '#052759', brands: ['OMV'] },
  { name: 'PENNY Kártya', color: '#CD1414' },
  { name: 'Praktiker Plusz', color: '#004B93', brands: ['Praktiker'] },
  { name: 'Rossmann+', color: '#C3002D' },
  { name: 'Shell ClubSmart', color: '#FBCE07', brands: ['Shell'] },
  { name: 'SuperShop', color: '#1B3F94' },
  { name: 'Tchibo', color: '#0C2340' },
  { name: 'Tesco Clubcard', color: '#00539F' },
];
