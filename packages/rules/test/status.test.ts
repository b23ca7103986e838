import { awaitsTelling, canMove, isStepBack, OPEN_STATUSES, STATUSES, statusRoute } from '../src';

const FLOW = {
  received: ['in_repair', 'waiting_parts', 'ready', 'cancelled'],
  in_repair: ['received', 'waiting_parts', 'ready', 'cancelled'],
  waiting_parts: ['received', 'in_repair', 'ready', 'cancelled'],
  ready: ['received', 'in_repair', 'waiting_parts', 'delivered', 'cancelled'],
  delivered: ['ready'],
  cancelled: [],
};

test.each(STATUSES)('the moves from %s', (from) => {
  expect(STATUSES.filter((to) => canMove(from, to))).toEqual(FLOW[from]);
});

test.each(STATUSES)('every route from %s takes allowed steps and ends where asked', (from) => {
  for (const to of STATUSES) {
    const route = statusRoute(from, to);
    const impossible = from === to || from === 'cancelled' || (from === 'delivered' && to === 'cancelled');
    expect(route.at(-1)).toBe(impossible ? undefined : to);
    route.forEach((step, index) => expect(FLOW[route[index - 1] ?? from]).toContain(step));
  }
});

test('an unfinished job is delivered through Ready', () => {
  expect(statusRoute('in_repair', 'delivered')).toEqual(['ready', 'delivered']);
  expect(statusRoute('ready', 'delivered')).toEqual(['delivered']);
});

test('open means neither delivered nor cancelled', () => {
  expect(OPEN_STATUSES).toEqual(['received', 'in_repair', 'waiting_parts', 'ready']);
});

test('going on with a repair after waiting for parts is no step back', () => {
  expect(isStepBack('waiting_parts', 'in_repair')).toBe(false);
  expect(isStepBack('delivered', 'ready')).toBe(true);
});

test('only a job that is ready or waiting for parts is marked until its customer is told', () => {
  expect(STATUSES.filter((status) => awaitsTelling({ status, told: false }))).toEqual(['waiting_parts', 'ready']);
  expect(STATUSES.filter((status) => awaitsTelling({ status, told: true }))).toEqual([]);
});
