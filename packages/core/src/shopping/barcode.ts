export const BARCODE_TYPES = ['ean13', 'ean8', 'upc_a', 'upc_e'] as const;

/** UPC-E omits a run of zeros, and its seventh digit says where. */
function expandUpcE(code: string): string {
  const mode = Number(code[6]);
  const checkDigit = code.slice(7);
  if (mode <= 2) return `${code.slice(0, 3)}${mode}0000${code.slice(3, 6)}${checkDigit}`;
  if (mode <= 4) return `${code.slice(0, mode + 1)}00000${code.slice(mode + 1, 6)}${checkDigit}`;
  return `${code.slice(0, 6)}0000${mode}${checkDigit}`;
}

/** Returns the code as 13 digits, so that one product has one code on both platforms, or null. */
export function normalizeBarcode(data: string, type: string): string | null {
  if (!/^(\d{8}|\d{12,13})$/.test(data)) return null;
  return (type === 'upc_e' && data.length === 8 ? expandUpcE(data) : data).padStart(13, '0');
}

/** A shop prints these codes itself, often with a weight or price, so they identify no product. */
export function isInStoreBarcode(barcode: string): boolean {
  return /^(02|04|2)/.test(barcode);
}
