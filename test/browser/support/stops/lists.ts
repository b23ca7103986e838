import type { Operator } from '../Operator';
import type { At } from '../tour';

/** From the dashboard to Settings. */
export async function tourLists(shop: Operator, at: At) {
  await shop.tap(shop.beginning("Today's money"));
  await at('money', shop.group('Totals'));
  await shop.tap('Go back', shop.beginning('To tell'));
  await at('to-tell', shop.jobRow().first());
  await shop.tap('Go back', 'Scan');
  await at('scan', shop.text(shop.words('You can also type the number.')));

  await shop.tap('Close', 'Menu');
  await at('drawer', shop.button('Customers'));
  await shop.tap('Jobs');
  await at('jobs', shop.heading('Jobs'));
  await shop.tap('Menu', 'Customers');
  await at('customers', shop.heading('Customers'));
  await shop.tap(/^Ravi Kumar 98765/);
  await at('customer', shop.jobRow('JOB-00203'));
  await shop.tap('Edit customer');
  await at('edit-customer', shop.button('Save customer'));
  await shop.tap('Close', 'Go back', 'Menu', 'Settings');
}
