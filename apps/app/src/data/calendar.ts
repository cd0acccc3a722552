import type { Season } from '@trace/domain/base/seasons/records';
import { useLocal } from './queries';

/** Every season that the organization has set, which is what the functions of periods take. */
export const useCalendar = (): Season[] =>
  useLocal(['all seasons'], (db) => db.selectFrom('seasons').selectAll().execute()) ?? [];
