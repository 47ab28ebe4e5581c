export type AddressFields = Record<string, string | undefined>;

export interface AddressParts {
  street: string;
  houseNumber: string;
  city: string;
}

export interface AddressFormat {
  name: string;
  /** In lower case. Every format has `lon` and `lat`. */
  requiredColumns: string[];
  isNumberFirst: boolean;
  readParts: (fields: AddressFields) => AddressParts;
}

/** The BAN gives this number to a street or hamlet that has no house numbers. */
const BAN_NO_HOUSE_NUMBER = '99999';

/** Restores a whole number that a spreadsheet saved as `12.0`. */
function removeZeroFraction(text: string): string {
  return text.replace(/^(\d+)[.,]0+$/, '$1');
}

export const ADDRESS_FORMATS: AddressFormat[] = [
  {
    name: 'OpenAddresses',
    requiredColumns: ['lon', 'lat', 'number', 'street'],
    isNumberFirst: false,
    readParts: ({ street = '', number = '', city = '' }) => ({
      street,
      houseNumber: removeZeroFraction(number),
      city,
    }),
  },
  {
    name: 'BAN',
    requiredColumns: ['lon', 'lat', 'numero', 'nom_voie'],
    isNumberFirst: true,
    readParts: ({ nom_voie: street = '', numero = '', rep = '', nom_commune: city = '' }) => ({
      street,
      houseNumber: `${removeZeroFraction(numero).replace(BAN_NO_HOUSE_NUMBER, '')} ${rep}`,
      city,
    }),
  },
];

/** Returns a label such as `Oudegracht 12, Utrecht` or `12 bis Rue Volta, Paris`. */
export function formatAddress(parts: AddressParts, isNumberFirst: boolean): string {
  const { street, houseNumber, city } = parts;
  const streetLine = isNumberFirst ? `${houseNumber} ${street}` : `${street} ${houseNumber}`;

  return [streetLine.trim(), city].filter(Boolean).join(', ').replace(/\s+/g, ' ').normalize();
}
