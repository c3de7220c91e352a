// SCAFFOLD
export function AlertDelivery() {
  return null;
}
