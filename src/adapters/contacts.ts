export interface Contacts {
  /**
   * Asks for permission and reads every phone number as it is stored. Resolves null when the user
   * refuses. The caller must obtain consent first, because the numbers leave the device.
   */
  readPhoneNumbers(): Promise<string[] | null>;
}
