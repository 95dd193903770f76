const PLAIN_ASCII = /^[ -~]*$/;
const UNDECOMPOSED: Readonly<Record<string, string>> = { ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe', '‘': "'", '’': "'" };

/** Accession numbers are text: `1998.10` is not `1998.1`, and `0042` is not `42`. */
export function tidyAccessionNo(text: string): string {
  return (PLAIN_ASCII.test(text) ? text : text.normalize('NFC')).trim();
}

/** Two numbers, or two names, with the same key are the same: letter case makes no difference. */
export function uniqueKey(text: string): string {
  return tidyAccessionNo(text).toUpperCase().toLowerCase();
}

/** Text as search compares it, without case or accents. */
export function searchKey(text: string): string {
  const key = uniqueKey(text);
  if (PLAIN_ASCII.test(key)) return key;
  return key.normalize('NFKD').replace(/[\u0300-\u036f]|[øłđæœ‘’]/g, letter => UNDECOMPOSED[letter] ?? '');
}

/** Sorts naturally as plain text. Each run of digits gets its length in front, so 2.9 (`012.019`) is before 2.10. */
export function sortKey(accessionNo: string): string {
  return searchKey(accessionNo).replace(
    /0*(\d+)/g,
    (_, digits: string) => String(digits.length).padStart(2, '0') + digits,
  );
}
