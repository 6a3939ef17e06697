/** The tel: address of a number as people write it, with spaces and dashes. */
export function telAddress(phone: string): string {
  return `tel:${phone.replace(/[^\d+]/g, '')}`;
}
