import { handsetKey, identifiesDevice } from '../input/imei';
import { compactKey, deviceKey } from '../job/device';
import type { Device, Job } from '../model';

import { distinctDevices, uniqueBy } from './suggestions';

export const PAST_JOB_COLUMNS = [
  'id',
  'jobNumber',
  'customerName',
  'messagePhone',
  'writtenMessagePhone',
  'brand',
  'model',
  'imei',
  'imei2',
  'problem',
  'status',
  'createdAt',
  'deliveredAt',
  'warrantyDays',
] as const;

/** What an intake needs of an earlier job. */
export type PastJob = Pick<Job, (typeof PAST_JOB_COLUMNS)[number]>;

/** One of the people who use a number, with their recent jobs, the latest first. */
interface Person<Past = PastJob> {
  name: string;
  jobs: Past[];
}

const MAX_DEVICES = 5;

export function personNamed<Named extends { name: string }>(people: Named[], name: string) {
  const wanted = compactKey(name);
  return people.find((person) => compactKey(person.name) === wanted);
}

/** The latest visitor first. Jobs under a name that the operator has since corrected are the customer's own. */
export function peopleOn<Past extends Pick<Job, 'customerName'> = PastJob>(
  ownName: string,
  formerNames: string[],
  jobs: Past[],
): Person<Past>[] {
  const own = [ownName, ...formerNames].map(compactKey);
  const named = jobs.map((job) => {
    const name = own.includes(compactKey(job.customerName)) ? ownName : job.customerName;
    return { name, key: compactKey(name), job };
  });
  const first = uniqueBy([...named, { name: ownName, key: compactKey(ownName) }], ({ key }) => key);
  return first.map(({ name, key }) => ({ name, jobs: named.filter((one) => one.key === key).map(({ job }) => job) }));
}

export const devicesOf = (jobs: PastJob[]): Device[] =>
  distinctDevices(jobs.map(({ brand, model }) => ({ brand, model }))).slice(0, MAX_DEVICES);

/** Each person with their last device, which is all that a draft prefills from. */
export const knownFrom = (people: Person[]) =>
  people.map(({ name, jobs }) => ({ name, brand: '', model: '', ...devicesOf(jobs)[0] }));

const handsetsOf = ({ imei, imei2 }: Pick<Job, 'imei' | 'imei2'>) =>
  [imei, imei2].flatMap((number) => (number ? handsetKey(number) : []));

/** The jobs that are about the handset with one of these IMEIs. */
export function jobsOnHandset(jobs: PastJob[], imeis: string[]) {
  const typed = imeis.filter(identifiesDevice).map(handsetKey);
  return jobs.filter((job) => handsetsOf(job).some((handset) => typed.includes(handset)));
}

/** The jobs that may be about this very handset: those on its model, unless the IMEIs show another one. */
export function jobsOnDevice(jobs: PastJob[], device: Device & Pick<Job, 'imei' | 'imei2'>) {
  const [key, typed] = [deviceKey(device), handsetsOf(device)];
  const mayBeSame = (stored: string[]) =>
    typed.length === 0 || stored.length === 0 || stored.some((handset) => typed.includes(handset));
  return device.model ? jobs.filter((job) => deviceKey(job) === key && mayBeSame(handsetsOf(job))) : [];
}
