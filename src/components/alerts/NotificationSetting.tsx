// SCAFFOLD
export function NotificationSetting() {
  return null;
}
