export function AccountSettingsRow() {
  return null;
}
