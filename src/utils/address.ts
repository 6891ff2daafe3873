export interface AddressLines {
  title: string;
  subtitle?: string;
}

/** Splits `address` at its first comma for two-line display. */
export function splitAddress(address: string): AddressLines {
  const commaIndex = address.indexOf(',');
  if (commaIndex <= 0) {
    return { title: address };
  }
  return {
    title: address.slice(0, commaIndex).trim(),
    subtitle: address.slice(commaIndex + 1).trim(),
  };
}
