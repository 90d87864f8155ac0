const WEIGHTS = [3, 2, 7, 6, 5, 4, 3, 2, 7, 6, 5, 4, 3, 2];

function getCheckDigit(digits: string): number {
  const weightedSum = WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(digits[index] ?? 0),
    0
  );
  return (11 - (weightedSum % 11)) % 10;
}

/** A Venezuelan account has 20 digits: bank (4), branch (4), check digits (2) and number (10). */
export function isValidAccountNumber(account: string): boolean {
  const match = account.match(/^(\d{4})(\d{4})(\d\d)(\d{10})$/);
  if (!match) return false;
  const [, bank, branch, checkDigits, number] = match;
  return (
    checkDigits === `${getCheckDigit(`${bank}${branch}`)}${getCheckDigit(`${branch}${number}`)}`
  );
}

export function formatAccountNumber(account: string): string {
  return account.replace(/^(\d{4})(\d{4})(\d\d)(\d{10})$/, '$1-$2-$3-$4');
}
