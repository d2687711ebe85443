// SEED
export function NotificationsOffNotice(): null {
  return null;
}
