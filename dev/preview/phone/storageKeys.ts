/** Where the browser keeps a phone's memory, and the test login to use at its next start. */
export function storageKeysOf(phoneNumber: string): { memory: string; login: string } {
  return { memory: `phone${phoneNumber}:memory`, login: `phone${phoneNumber}:login` };
}
