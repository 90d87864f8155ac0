import { defineMessages } from '../defineMessages';

/** Keys are the issue messages of the form schemas in core. */
export const form = defineMessages({
  es: {
    required: 'Falta este dato',
    too_long: 'Es demasiado largo',
    empty: 'Escribe un monto',
    invalid: 'Escribe solo el número, por ejemplo 1.234,56',
    not_positive: 'El monto debe ser mayor que cero',
    too_many_digits: 'Usa 12 dígitos como máximo',
    not_whole: 'Usa un número entero, o elige kilos',
    invalid_bank: 'Escribe el código de 4 dígitos del banco',
    invalid_account: 'Revisa la cuenta: son 20 dígitos y alguno no cuadra',
    account_bank_mismatch: 'Esa cuenta es de otro banco',
    invalid_national_id: 'Revisa la cédula o el RIF: algún dígito no cuadra',
    invalid_email: 'Escribe un correo como ana@gmail.com',
    invalid_mobile: 'Escribe un celular como 0414-1234567',
    invalid_us_phone: 'Escribe un teléfono de EE. UU. de 10 dígitos',
  },
  en: {
    required: 'This is required',
    too_long: 'This is too long',
    empty: 'Enter an amount',
    invalid: 'Enter just the number, for example 1,234.56',
    not_positive: 'The amount must be more than zero',
    too_many_digits: 'Use at most 12 digits',
    not_whole: 'Use a whole number, or choose kilos',
    invalid_bank: 'Enter the bank’s 4-digit code',
    invalid_account: 'Check the account: it has 20 digits and one is wrong',
    account_bank_mismatch: 'That account belongs to another bank',
    invalid_national_id: 'Check the cédula or RIF: a digit is wrong',
    invalid_email: 'Enter an email such as ana@gmail.com',
    invalid_mobile: 'Enter a mobile number such as 0414-1234567',
    invalid_us_phone: 'Enter a 10-digit US phone number',
  },
});
