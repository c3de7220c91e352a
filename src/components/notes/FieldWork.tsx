// SCAFFOLD
export function FieldWork() {
  return null;
}
