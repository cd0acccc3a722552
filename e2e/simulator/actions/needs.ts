/** What a command needs to have happened first, where the opening has nothing for it. */
export const NEEDS: Record<string, string[]> = {
  'lot.receive': ['lot.dispatch'],
  'shipment.refuse': ['lot.dispatch'],
  'lot.cancel': ['lot.dispatch'],
  'exception.reopen': ['cash.record', 'exception.resolve_many'],
  'lot.reverse': ['lot.transform'],
  'lot.declare_plots': ['lot.intake'],
  'lot.undo_write_off': ['lot.write_off'],
  'import.note_rows': ['import.start'],
  'process.feed': ['purchase.record', 'purchase.record', 'purchase.record', 'process.open'],
  'process.close': ['process.open'],
  'process.cancel': ['process.open'],
  'recall.release': ['recall.issue'],
  'purchase.accept_excess': ['estimate.set', 'harvest_rule.set', 'purchase.record', 'purchase.record'],
  'inspection.approve': ['inspection.submit'],
  'inspection.reject': ['inspection.submit'],
  'corrective_action.edit': ['corrective_action.add'],
  'case.remove_step': ['case.add_step'],
  'round.drop': ['round.create', 'round.assign'],
  'case_trigger.create': ['form.create'],
  'form.publish': ['form.create'],
  'form.retire': ['form.create', 'form.publish'],
  'form.update': ['form.create'],
  'submission.record': ['form.create', 'form.publish'],
  'submission.correct': ['submission.record'],
  'submission.void': ['submission.record'],
  'submission.restore': ['submission.record', 'submission.void'],
  'standard.publish': ['standard.create', 'requirement.create'],
};

/** These are sent by whoever receives the goods. */
export const AS_BUYER = /lot\.(receive|correct_receipt)|shipment\.refuse|assessment\.answer/;
