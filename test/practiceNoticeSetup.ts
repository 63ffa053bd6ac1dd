import {createDevice} from './createDevice';
import {flushPromises} from './flushPromises';
import {createReminderRecord} from './historyRecords';
import {startServices} from './startServices';
import type {PracticeReminder} from '../src/model/sync/practiceReminder';
import type {CoreServices} from '../src/services/coreServices';
import {addPracticeReminder} from '../src/services/reminder/practiceReminderActions';

/** Its counter's default target is 100. */
export const SUBHANALLAH = {kind: 'dhikr', id: 'subhanallah'} as const;

/** By default, of the adhkar before sleep at 22:30 on every day. */
export async function addReminder(
  services: CoreServices,
  fields?: Partial<PracticeReminder>,
) {
  const {id, data} = createReminderRecord(fields);
  await addPracticeReminder(services, {id, ...data});
  await flushPromises();
}

export async function startWithReminder(
  fields?: Partial<PracticeReminder>,
  device = createDevice(),
) {
  const services = await startServices(device);
  await addReminder(services, fields);
  return services;
}
