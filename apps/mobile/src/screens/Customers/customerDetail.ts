import type { CustomerListing } from '@parchi/records';
import { phoneOf, t } from '@parchi/rules';

export const detailOf = (customer: CustomerListing) =>
  `${phoneOf(customer)} · ${t('{count, plural, one {# job} other {# jobs}}', { count: customer.jobCount })}`;
