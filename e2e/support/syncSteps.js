import { getButton, openSection, pressInSheet } from './navigation';

/** Seeds a client, launches the app, goes offline and opens that client's form. */
export async function launchOfflineClientForm({ page, phone, business }) {
  const client = await business.createClient();
  await phone.launchApp(business.owner);
  await openSection(page, 'Clients');
  await phone.setOnline(false);
  await getButton(page, new RegExp(client.name)).click();
  await getButton(page, 'Client actions').click();
  await pressInSheet(page, 'Edit client');
  return client;
}
