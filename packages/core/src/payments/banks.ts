import { normalizeSearchText } from '../locale';

export interface Bank {
  code: string;
  name: string;
  aliases: string[];
}

/** Compiled from public lists in October 2026, not from the regulator's own, so it can be incomplete. */
export const BANKS: Bank[] = [
  { code: '0102', name: 'Banco de Venezuela', aliases: ['BDV', 'Venezuela'] },
  { code: '0104', name: 'Venezolano de Crédito', aliases: ['BVC'] },
  { code: '0105', name: 'Mercantil', aliases: [] },
  { code: '0108', name: 'BBVA Provincial', aliases: ['Provincial', 'BBVA'] },
  { code: '0114', name: 'Bancaribe', aliases: ['Banco del Caribe'] },
  { code: '0115', name: 'Banco Exterior', aliases: ['Exterior'] },
  { code: '0128', name: 'Banco Caroní', aliases: ['Caroní'] },
  { code: '0134', name: 'Banesco', aliases: [] },
  { code: '0137', name: 'Sofitasa', aliases: [] },
  { code: '0138', name: 'Banco Plaza', aliases: ['Plaza'] },
  { code: '0146', name: 'Bangente', aliases: ['Banco de la Gente Emprendedora'] },
  { code: '0151', name: 'BFC Banco Fondo Común', aliases: ['BFC', 'Fondo Común'] },
  { code: '0156', name: '100% Banco', aliases: [] },
  { code: '0157', name: 'DelSur', aliases: ['Del Sur'] },
  { code: '0163', name: 'Banco del Tesoro', aliases: ['Tesoro'] },
  { code: '0166', name: 'Banco Agrícola de Venezuela', aliases: ['Agrícola', 'BAV'] },
  { code: '0168', name: 'Bancrecer', aliases: [] },
  { code: '0169', name: 'R4', aliases: ['Mi Banco'] },
  { code: '0171', name: 'Banco Activo', aliases: ['Activo'] },
  { code: '0172', name: 'Bancamiga', aliases: [] },
  { code: '0173', name: 'Banco Internacional de Desarrollo', aliases: ['BID'] },
  { code: '0174', name: 'Banplus', aliases: [] },
  { code: '0175', name: 'Banco Digital de los Trabajadores', aliases: ['BDT', 'Bicentenario'] },
  { code: '0177', name: 'BANFANB', aliases: ['Banco de la Fuerza Armada Nacional Bolivariana'] },
  { code: '0178', name: 'N58 Banco Digital', aliases: ['N58'] },
  { code: '0191', name: 'Banco Nacional de Crédito', aliases: ['BNC'] },
  { code: '0601', name: 'Instituto Municipal de Crédito Popular', aliases: ['IMCP'] },
];

/** A profile stores a Venezuelan bank as its code, and a foreign bank as its name. */
export function isVenezuelanBankCode(bank: string): boolean {
  return /^\d{4}$/.test(bank);
}

export function findBank(codeOrName: string): Bank | undefined {
  const term = normalizeSearchText(codeOrName);
  return BANKS.find(({ code, name, aliases }) =>
    [code, name, ...aliases].map(normalizeSearchText).includes(term)
  );
}
