import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

export const addressBook = {
  async hasPermission() {
    return (await getPermissionsAsync()).granted;
  },

  async requestPermission() {
    return (await requestPermissionsAsync()).granted;
  },

  /** Returns `{ id, name, phoneNumbers }` for each entry, with the numbers as they were saved. */
  async listEntries() {
    const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
    return contacts.map(({ id, fullName, phones }) => ({
      id,
      name: fullName ?? '',
      phoneNumbers: (phones ?? []).map((phone) => phone.number).filter(Boolean),
    }));
  },
};
