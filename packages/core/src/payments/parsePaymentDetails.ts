import { normalizeSearchText } from '../locale';
import { isValidAccountNumber } from './accountNumber';
import { BANKS, findBank } from './banks';
import { compactIdentifier } from './compactIdentifier';
import type { DetailField, PaymentType } from './paymentProfile';
import { MOBILE_PREFIX_PATTERN } from './phoneNumber';

const MAX_MESSAGE_LENGTH = 2000;

/** Matches `body` only as a whole number, and not as a part of a longer one. */
function createNumberPattern(body: string): RegExp {
  return new RegExp(String.raw`(?<!\d[.-]?)${body}(?![.-]?\d|,\d\d?(?![\d.]))`, 'i');
}

function createWordPattern(alternatives: string[], flags = 'i'): RegExp {
  const body = alternatives
    .map((text) =>
      normalizeSearchText(text).replace(
        /[aeiou]/g,
        (vowel) => `[${vowel}${`${vowel}\u0301`.normalize()}]`
      )
    )
    .sort((left, right) => right.length - left.length);
  return new RegExp(`(?<![a-zà-ÿ])(?:${body.join('|')})(?![a-zà-ÿ])`, flags);
}

const EMAIL_PATTERN = /[a-z\d][\w.+-]*@[a-z\d-]+(\.[a-z\d-]+)+/i;
const AMOUNT_PATTERN =
  /(\b(monto|total|bs|ref|referencia)|\$)[ .:]*\d[\d.,]*|\d[\d.,]* ?(bs\b|\$)(?![ .:]*\d)/gi;
const ACCOUNT_PATTERN = createNumberPattern(String.raw`0\d{3}(?:[ .-]{0,3}\d){16}`);
const MOBILE_PATTERN = createNumberPattern(
  String.raw`(?:\+?58[ .-]*)?\(?0?${MOBILE_PREFIX_PATTERN}\)?(?:[ .-]{0,3}\d){7}`
);
const US_PHONE_PATTERN = createNumberPattern(
  String.raw`(?:\+?1[ .-]*)?\(?[2-9]\d\d\)?[ .-]*\d{3}[ .-]*\d{4}`
);
// A long separator has no dot, so that the initial in "Ana E. - 12345678" is not the ID's letter.
const ID_LETTER_PATTERN = /(?<![a-zà-ÿ])[VEJGPC](?:[ .:-]{0,3}|\/|[ :_)\u2212-]+)/;
const NATIONAL_ID_PATTERN = createNumberPattern(
  String.raw`(?:${ID_LETTER_PATTERN.source})?(?:\d{1,2}([. ,])\d{3}\1\d{3}|\d{3}\.\d{3}|\d{5,9})(?:-\d)?`
);
const BANK_CODE_PATTERN = createNumberPattern(String.raw`0[16]\d\d`);
const BANK_ALIASES = BANKS.flatMap((bank) => bank.aliases);
const BANK_NAME_PATTERN = createWordPattern(BANKS.map((bank) => bank.name));
const LONG_ALIAS_PATTERN = createWordPattern(BANK_ALIASES.filter((alias) => alias.includes(' ')));
const BANK_ALIAS_PATTERN = createWordPattern(BANK_ALIASES);
const LABEL_PATTERN = createWordPattern(
  'pago movil|pagomovil|zelle|transferencia|datos|banco|cedula|c\\.?i|rif|telefono|telf|tlf|tel|celular|cel|cuenta|corriente|ahorros?|correo|email|hola|buenas tardes|buenos dias|gracias'.split(
    '|'
  ),
  'gi'
);
const HOLDER_LABEL_PATTERN = /(?:titular|a nombre de|nombre|beneficiari[oa]|name)[ :]+/i;
const LABELLED_HOLDER_PATTERN = new RegExp(
  `${HOLDER_LABEL_PATTERN.source}[a-zà-ÿ][a-zà-ÿ .']*`,
  'i'
);
const UNLABELLED_HOLDER_PATTERN = /[A-ZÀ-Ý][a-zA-ZÀ-ÿ]+( [A-ZÀ-Ý][a-zA-ZÀ-ÿ]+){1,3}/;

export type PaymentDetails = Record<DetailField, string> & { type: PaymentType };

/** Recognises the fields of a chat message by pattern, without validating them. Returns null if it finds none. */
export function parsePaymentDetails(message: string): PaymentDetails | null {
  if (message.length > MAX_MESSAGE_LENGTH) return null;
  let remainingText = message
    .normalize('NFKC')
    // Markup or an invisible format character (Cf) would separate an ID's letter from its digits.
    .replace(/[*~\p{Cf}]/gu, '')
    .replace(/[\u2010-\u2015]/g, '-');

  // Each match is removed, so that a later, looser pattern cannot match a part of it.
  function extractMatch(pattern: RegExp, isAccepted = (_text: string) => true): string {
    const text = remainingText.match(pattern)?.[0];
    if (!text || !isAccepted(text)) return '';
    remainingText = remainingText.replace(pattern, '\n');
    return text.trim();
  }

  const email = extractMatch(EMAIL_PATTERN);
  extractMatch(AMOUNT_PATTERN);
  const validAccount = extractMatch(ACCOUNT_PATTERN, (text) =>
    isValidAccountNumber(compactIdentifier(text))
  );
  // US area codes 412, 414 and 424 look like Venezuelan prefixes without their leading zero.
  const mobileNumber = extractMatch(
    MOBILE_PATTERN,
    (text) => !/zelle/i.test(message) || /^[(+]?(0|58)/.test(text)
  );
  const account = compactIdentifier(validAccount || extractMatch(ACCOUNT_PATTERN));
  const phone = mobileNumber || extractMatch(US_PHONE_PATTERN);
  const nationalId = extractMatch(NATIONAL_ID_PATTERN);
  if (!email && !account && !phone && !nationalId) return null;

  const bankCode = account.slice(0, 4) || extractMatch(BANK_CODE_PATTERN);
  const bankName = extractMatch(BANK_NAME_PATTERN) || extractMatch(LONG_ALIAS_PATTERN);
  extractMatch(LABEL_PATTERN);
  // A surname such as Plaza is also a bank's alias, so a labelled holder is removed first.
  const labelledHolder = extractMatch(LABELLED_HOLDER_PATTERN).replace(HOLDER_LABEL_PATTERN, '');
  const bank = bankCode || findBank(bankName || extractMatch(BANK_ALIAS_PATTERN))?.code || '';
  const holder = labelledHolder || extractMatch(UNLABELLED_HOLDER_PATTERN);

  const details = { bank, phone, nationalId, account, email, holder };
  if (account) return { ...details, type: 'transfer' };
  return { ...details, type: mobileNumber || (nationalId && !email) ? 'pago_movil' : 'zelle' };
}
