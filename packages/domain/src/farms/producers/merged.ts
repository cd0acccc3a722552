import type { View } from '../../engine/command.ts';
import type { Follower } from '../../engine/follower.ts';
import { replaceIds } from '../../engine/redirect.ts';
import { producers } from './records.ts';

/** The record that stands for a person today. A merge also repoints the earlier ones, so one step is enough. */
export const survivorOf = (view: View, producerId: string): string =>
  view.get(producers, producerId)?.merged_into ?? producerId;

/** Old cards, and work from devices that had not heard of a merge, go to the record that was kept. */
export const followMerges: Follower = {
  redirect: (data, view) =>
    replaceIds(data, ['producer_id', 'producer_ids', 'into_id'], (id) => survivorOf(view, id)),
};
