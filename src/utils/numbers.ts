const MAX_NUMBER_LENGTH = 200;
const NUMBER = /^[+-]?\s*([\d.,\s]+)(e[+-]?\d{1,3})?$/i;
const GROUPED_MANTISSA =
  /^(?!0)(\d{1,3}([,\s]\d{3})+|\d{1,2}(,\d{2})+,\d{3})(\.\d*)?$/;
const PLAIN_MANTISSA = /^(\d+\.?|\d*[.,]\d+)$/;

/** Whether the server's `parse_number` can read `text`. It drives hints only, never a grade. */
export function isNumber(text: string): boolean {
  const asciiText = text
    .trim()
    .replace(/(?!0)\p{Nd}/gu, '1')
    .replace(/[−–－＋]/g, '-')
    .replace(/[．٫]/g, '.')
    .replace(/[，٬]/g, ',');
  if (asciiText.length > MAX_NUMBER_LENGTH) {
    return false;
  }
  const mantissa = NUMBER.exec(asciiText)?.[1] ?? '';
  return GROUPED_MANTISSA.test(mantissa) || PLAIN_MANTISSA.test(mantissa);
}
