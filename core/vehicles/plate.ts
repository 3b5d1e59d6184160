const BRITISH_FORMATS = [
  /^([A-Z]{2}\d{2})([A-Z]{3})$/, // AB12 CDE
  /^([A-Z]\d{1,3})([A-Z]{3})$/, // A123 BCD
  /^([A-Z]{3})(\d{1,3}[A-Z])$/, // ABC 123D
  /^([A-Z]{1,3})(\d{1,4})$/, // ABZ 1234
  /^(\d{1,4})([A-Z]{1,3})$/, // 1234 AB
];

/** Spaces a stored registration as it reads on the car. Any other format is shown as stored. */
export function spacePlate(registration: string): string {
  const format = BRITISH_FORMATS.find((pattern) => pattern.test(registration));
  return format ? registration.replace(format, '$1 $2') : registration;
}
