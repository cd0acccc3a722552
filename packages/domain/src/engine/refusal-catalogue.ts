import { msg } from '../values/text.ts';

const answer =
  <const Status extends number>(status: Status) =>
  (message: string) => ({ status, message });
const waits = answer(202);
const malformed = answer(400);
const unauthenticated = answer(401);
const forbidden = answer(403);
const rule = answer(422);

/**
 * Every way the product says no. Codes are stable and never reused. Each sentence names the next
 * step, and `{{name}}` is filled from the refusal's details, which hold no personal data.
 */
export const CATALOGUE = {
  // Requests
  bad_request: malformed(msg('The request is not valid: {{problem}}')),
  too_large: answer(413)(msg('This is too large to send at once. Send it in smaller parts.')),
  too_many_requests: answer(429)(msg('Too many requests. Wait a minute, then try again.')),
  no_such_record: answer(404)(msg('There is no such record.')),
  webhook_address_invalid: rule(msg('Give an address that starts with https://, without a password in it.')),
  webhook_address_private: rule(
    msg('Webhooks go only to public https addresses. The operator of the server can allow others.'),
  ),
  server_error: answer(500)(msg('The server could not answer. Nothing was lost; try again.')),

  // Suppliers and documents
  supplier_name_taken: rule(msg('Another supplier has this name. If they are one, merge them.')),
  suppliers_are_two_partners: rule(
    msg('These are two organizations on this server, so they cannot be merged.'),
  ),
  supplier_has_no_plots: rule(msg('This supplier has no plots on file. Choose its plot file.')),
  invitation_days: rule(msg('A link lasts from today to at most {{maximum}} days from now.')),
  invitation_ended: answer(410)(
    msg('This link has been used, has expired or was revoked. Ask its sender for a new one.'),
  ),
  invitation_for_other_kind: rule(
    msg('This link is for another kind of organization. Ask its sender for a new one.'),
  ),
  founding_is_off: forbidden(msg('On this server, only its operator adds organizations.')),
  form_unfit_for_link: rule(
    msg('A link takes a published form about suppliers, without photos, signatures or maps.'),
  ),
  not_a_document: rule(msg('This is not a PDF, a JPEG or a PNG. Save it as one of those.')),
  document_too_large: answer(413)(
    msg('A document may have at most {{maximum}} MB. Scan it at a lower resolution, or split it.'),
  ),
  document_has_one_subject: rule(msg('A document is kept with one record. Name only that one.')),
  document_not_uploaded: answer(404)(
    msg('Its file has not reached the server. Sync the device that added it.'),
  ),

  // Due diligence and filing
  diligence_changed: rule(
    msg('The facts or the answers have changed since you opened this. Read them again, then sign.'),
  ),
  diligence_incomplete: rule(msg('The risk cannot be called negligible yet. Open points: {{count}}.')),
  assessment_not_signed: rule(msg('This assessment is a draft, so there is nothing to withdraw.')),
  conclusion_needed: rule(msg('A statement needs a signed conclusion of negligible risk that still holds.')),
  only_operators_file: rule(msg('Only an operator files statements. An admin sets the role under EUDR.')),
  hs_heading_differs: rule(
    msg('The commodity has the HS code {{code}}. Use that, or correct the commodity.'),
  ),
  filing_unconfirmed: rule(msg('This goes to the EU’s real system, so it must be confirmed.')),
  already_filed: rule(msg('A statement for this lot stands, or is on its way. Amend or withdraw that one.')),
  filing_is_final: rule(msg('A statement can be changed only while it is available, and for 72 hours.')),
  filing_parts_changed: rule(
    msg('The lot now needs another number of statements. Withdraw them, and file again.'),
  ),
  activity_is_fixed: rule(msg('The activity of a statement cannot change. Withdraw it, and file a new one.')),
  eu_account_needed: rule(
    msg('There is no account with this system of the EU. An admin adds one under EUDR.'),
  ),
  eu_account_unreadable: rule(
    msg('The stored key cannot be read on this server. An admin must enter it again under EUDR.'),
  ),
  eu_refused: rule(msg('The EU’s system refused: {{problem}}')),
  eu_unreachable: answer(502)(msg('The EU’s system did not answer. Try again later.')),
  forest_file_needed: rule(msg('Choose the file first.')),
  forest_data_unfit: rule(msg('This file cannot be used: {{problem}}')),
  forest_data_too_large: answer(413)(
    msg('A tile may have 1 GB, a file of protected areas 50 MB, and all of your forest data 4 GB.'),
  ),

  // Forms
  form_frozen: rule(msg('A published form cannot be changed. Make a new version of it.')),
  form_subject_fixed: rule(msg('All versions of a form are about the same kind of subject.')),
  form_has_problems: rule(msg('Put the form right before you publish it. {{problem}}')),
  form_empty: rule(msg('The form has no questions.')),
  form_not_published: rule(msg('This form is a draft. Publish it first.')),
  form_too_large: rule(msg('This is too large for a phone to hold. Shorten its lists or its texts.')),
  form_not_calculable: rule(msg('The form cannot be calculated with these answers. Tell whoever made it.')),
  answer_unknown: rule(msg('The form has no question {{question}} that takes such an answer.')),
  answer_missing: rule(msg('The question {{question}} needs an answer.')),
  answer_invalid: rule(msg('The answer to {{question}} is not allowed. Check it.')),
  submission_not_yours: forbidden(msg('Only a manager, or whoever filled this in, can change it.')),
  submission_corrected_meanwhile: rule(
    msg('Someone else has corrected these answers meanwhile. Look at theirs first.'),
  ),

  // Sign-in and access
  signed_out: unauthenticated(msg('Your session has ended. Sign in again; your unsent work is kept.')),
  device_not_yours: forbidden(msg('This device id belongs to someone else. Use one of your own.')),
  device_locked: forbidden(msg('This device is locked. Sign in and sync to use it again.')),
  handed_in: waits(msg('This change came from a device whose access had ended. A manager decides on it.')),
  hand_in_rejected: rule(
    msg('A manager rejected this change, which came after its device’s access had ended.'),
  ),
  server_clock_wrong: answer(503)(
    msg('The server’s clock has jumped, so it takes no changes for now. Nothing is lost; tell its operator.'),
  ),
  link_expired: unauthenticated(msg('Link expired')),
  no_access: forbidden(msg('No access to this organization')),
  sign_in_unavailable: answer(503)(msg('Sign-in unavailable, try again')),
  link_for_other_device: unauthenticated(msg('Open this link on the device that asked for it.')),
  wrong_code: unauthenticated(msg('That code is wrong or too old. Try again.')),
  sign_in_method_unsupported: forbidden(
    msg('Your organization requires a way of signing in that you have not set up. Ask its admin.'),
  ),
  role_not_allowed: forbidden(msg('Your role does not allow this. Ask an admin of your organization.')),
  facility_not_allowed: forbidden(msg('You do not work at this facility. Ask an admin to add you to it.')),
  section_not_allowed: forbidden(
    msg('This belongs to a section that is not yours. Ask an admin to give it to you.'),
  ),
  needs_all_sections: forbidden(
    msg('This covers the whole organization, and you work in some of its sections.'),
  ),
  admin_has_all_sections: rule(msg('An admin works in all sections.')),
  section_name_taken: rule(msg('Another section has this name.')),
  section_has_members: rule(msg('This section still has members. Move them to another first.')),
  seller_unknown: rule(msg('No member has this code and name. Check both with the seller.')),
  not_on_device: waits(msg('This device does not hold all that this rests on. The server will decide it.')),
  module_off: forbidden(msg('This part of the product is switched off. An admin can switch it on.')),

  // Devices
  server_not_found: rule(
    msg('No Commodity Trace server answers there. Check the address and your connection.'),
  ),
  server_not_secure: rule(msg('Use an https address, so that others cannot read your records on the way.')),
  not_synced_yet: rule(msg('This device has not synced yet. Connect it once, then try again.')),
  newer_data: rule(msg('The records on this device were saved by a newer app. Update the app to open them.')),

  // Files
  file_too_large: rule(msg('This file is larger than {{maximum}} MB. Split it into smaller ones.')),
  file_too_many_rows: rule(msg('This file has more than {{maximum}} rows. Split it into smaller ones.')),
  file_too_many_columns: rule(msg('This file has more than {{maximum}} columns. Remove those not needed.')),
  file_empty: rule(msg('This file is empty. Choose another.')),
  file_not_text: rule(
    msg('This kind of file, or its encoding, cannot be read. Save it as XLSX, or as CSV in UTF-8.'),
  ),
  file_damaged: rule(msg('{{name}} is damaged or cut short ({{cause}}). Save it again.')),
  file_quote_open: rule(msg('A quotation mark in row {{line}} is misplaced or never closed. Correct it.')),
  not_a_plot_file: rule(
    msg(
      'No plots were found. Use GeoJSON, KML, KMZ, GPX, WKT, a zipped Shapefile, or a spreadsheet with latitude and longitude or a shape column.',
    ),
  ),
  shapefile_not_zipped: rule(msg('A Shapefile is several files. Zip the .shp with its .dbf and .prj.')),
  zip_has_several_layers: rule(msg('This archive holds several layers ({{names}}). Import one at a time.')),
  column_missing: rule(msg('No column was found for "{{name}}". Name one so in the header, or choose it.')),
  crs_unknown: rule(
    msg('The coordinate system {{crs}} is not known. Give its PROJ definition, or export the file in WGS84.'),
  ),
  crs_not_tied: rule(
    msg(
      'The file does not say how {{crs}} relates to WGS84. Give its EPSG code, or export the file in WGS84.',
    ),
  ),
  crs_needed: rule(
    msg('These coordinates are not degrees. Which coordinate system (CRS) are they in? Give its EPSG code.'),
  ),
  coordinates_swapped: rule(
    msg(
      'This lies outside {{country}}, but inside it with latitude and longitude swapped. Say which is meant.',
    ),
  ),
  shape_missing: rule(msg('This row has no position or boundary. Add one.')),
  row_too_long: rule(
    msg('This row has more cells than the header. Put text with a comma in quotation marks.'),
  ),
  row_repeated: rule(msg('Row {{line}} already has {{value}}. Keep one of the two.')),
  cell_not_number: rule(msg('"{{value}}" is not a number.')),
  cell_not_date: rule(msg('"{{value}}" is not a date. Write it like 2026-12-31.')),
  cell_not_understood: rule(msg('"{{value}}" is not one of the values that this column takes.')),
  cell_unit_ambiguous: rule(msg('“{{value}}” fits several of your units. Write the full name of one.')),
  cell_unit_unknown: rule(
    msg(
      'The unit "{{value}}" is not known. Add it under Local units, or convert the column to hectares or kilograms.',
    ),
  ),
  cell_currency_unclear: rule(
    msg(
      '"{{value}}" is not clearly the currency of this row. Give the figure alone, and a code such as XOF.',
    ),
  ),
  cell_number_ambiguous: rule(
    msg('"{{value}}" may have decimals or thousands. Say which decimal mark the file uses.'),
  ),
  cell_date_ambiguous: rule(
    msg('"{{value}}" can be read two ways. Say whether the day or the month comes first.'),
  ),
  producer_erased: rule(
    msg(
      'The producer with this code withdrew consent and was erased. Remove the row. If they have consented again, or the code is now someone else’s, add them in the app.',
    ),
  ),
  cell_code_is_number: rule(
    msg(
      'The spreadsheet holds this code as the number {{value}}, which loses digits. Store the column as text.',
    ),
  ),
  cell_names_nothing: rule(
    msg('There is no "{{value}}" in your records. Add it first, or correct the spelling.'),
  ),
  consent_not_stated: rule(
    msg('Add a consent column, or state that the consent of these producers is held.'),
  ),
  cell_gender_ambiguous: rule(msg('"M" may be masculino or mujer here. Write the word in full.')),
  payee_unknown: rule(msg('No producer has this code. Correct it in the file, or sync and import it again.')),
  producer_missing: rule(msg('This plot names no producer. Choose one.')),
  purchase_differs: rule(
    msg('This purchase is already recorded with other figures. Say whether this row corrects it.'),
  ),
  purchase_likely_same: rule(
    msg('Another purchase of {{kg}} kg from them is recorded on this day. Say whether this row corrects it.'),
  ),
  misfiled_likely_same: rule(
    msg(
      'This purchase seems to be recorded under another day or producer. Say whether this row corrects it.',
    ),
  ),
  producer_differs: rule(
    msg(
      'This code is a producer’s with quite another name. Check the code, or say that this row corrects the name.',
    ),
  ),
  plot_likely_same: rule(
    msg('This producer has a plot in nearly the same place. Say whether this row redraws it.'),
  ),
  map_format_unread: rule(
    msg('{{format}} files are not read. In your map program, export the layer as GeoJSON.'),
  ),
  no_such_sheet: rule(msg('The workbook has no sheet named {{name}}.')),
  area_unit_unsized: rule(
    msg('The size of a {{value}} differs from place to place. Say how many hectares it is.'),
  ),
  row_partly_saved: rule(msg('Only a part of this row can be saved.')),
  paid_not_stated: rule(msg('The file does not say whether this was paid. Say so for all its rows.')),
  paid_at_scale: rule(msg('Cash was paid with this purchase. Put any difference on the account.')),
  import_not_own: rule(msg('Only whoever began an import adds to its record.')),
  undo_changed_since: rule(msg('Someone has changed this since. Put it right by hand.')),
  undo_goods_moved: rule(msg('Its lot {{code}} has been moved or used since.')),
  undo_paid_since: rule(msg('The producer has been paid since, or is in a payment run.')),
  undo_bought_since: rule(msg('Purchases that rest on it have been recorded since.')),
  undo_has_records: rule(msg('The producer has plots, purchases or other records that came later.')),
  undo_erased: rule(msg('The producer has been erased, and the earlier values with them.')),
  receipt_taken: rule(msg('Another purchase already has the receipt number {{code}}. Check it.')),
  too_large_for_xlsx: rule(msg('This is too much for one Excel file. Export it as CSV.')),
  too_long_for_xlsx: rule(msg('A boundary has too many points for an Excel cell. Export in another format.')),
  plot_exists: rule(msg('The producer already has this plot.')),

  // Changes
  conflict: answer(409)(msg('Someone else changed this record meanwhile. Choose which version to keep.')),
  held: answer(424)(msg('This waits for an earlier change that has not been accepted yet.')),
  withdrawn: rule(msg('This change was withdrawn.')),
  unknown_command: rule(msg('The server does not know this kind of change. It may need an update.')),
  overtaken: rule(
    msg(
      'After a restore of the server, a later correction came back before this one. The later one stands. Check the record.',
    ),
  ),
  change_id_reused: rule(msg('This change id was already used for other content. Send it under a new id.')),
  could_not_apply: rule(msg('The server could not apply this change. It is kept; try sending it again.')),
  id_taken: rule(msg('A record with this id already exists.')),
  not_found: rule(msg('This names a record that does not exist. Choose another one.')),
  archived: rule(msg('This names a record that is archived. Choose another one.')),

  // Fields
  field_required: rule(msg('Fill this in.')),
  // A refusal that says what was `expected` takes its sentence from `HOW_TO_WRITE` instead.
  field_invalid: rule(msg('This value cannot be used here. Change it, or leave it empty.')),
  field_unknown: rule(msg('There is no such field.')),
  field_not_a_number: rule(msg('Enter a number, without thousands separators.')),
  field_not_whole: rule(msg('Enter a whole number.')),
  field_too_long: rule(msg('Use at most {{maximum}} characters.')),
  field_too_many: rule(msg('Use at most {{maximum}} entries.')),
  field_not_positive: rule(msg('Enter more than 0.')),
  field_too_small: rule(msg('Enter {{minimum}} or more.')),
  field_too_large: rule(msg('Enter {{maximum}} or less.')),
  field_too_precise: rule(msg('Use at most 3 decimals.')),

  // Projects
  plan_line_exists: rule(msg('The plan already has this line.')),
  activity_outside_project: rule(
    msg('The project runs from {{start}} to {{end}}. Keep within that, or change its dates first.'),
  ),
  project_cuts_activity: rule(
    msg('The activity “{{title}}” runs from {{start}} to {{end}}. Change its dates first.'),
  ),
  project_closed: rule(msg('This project is closed. Its manager can open it again.')),

  // Organizations
  user_has_email: rule(msg('This user has an email, and signs in with the link that is sent to it.')),
  custom_field_fixed: rule(msg('This cannot change once the field exists. Retire it and add another.')),
  custom_field_exists: rule(msg('There is already such a field, perhaps a retired one.')),
  org_code_taken: rule(msg('Another organization already uses this code. Choose another.')),
  org_code_invalid: rule(msg('Use 2 to 6 letters or digits, starting with a letter.')),
  role_needs_auditing_body: rule(msg('Only an auditing body can have auditors.')),
  email_taken: rule(msg('Another user of this organization already has this email.')),
  last_admin: rule(msg('The organization needs an admin. Make someone else an admin first.')),
  name_taken: rule(msg('Another one already has this name. Choose a name that tells them apart.')),
  form_of_itself: rule(msg('A commodity cannot be a form of itself, or of one of its own forms.')),
  unit_measures_other: rule(msg('A unit of weight cannot stand for an area, nor the other way round.')),
  weighing_disagrees: rule(msg('The bags come to {{kg}} kg. Check them, the tare and the deductions.')),
  density_required: rule(msg('A commodity in litres needs its density, in kg per litre.')),
  measure_in_use: rule(
    msg('Lots of this commodity exist, so its measure cannot change. Add a new commodity.'),
  ),
  position_incomplete: rule(msg('Give both latitude and longitude, or neither.')),
  facility_has_stock: rule(msg('Lots are in stock at this facility or on their way to it. Move them first.')),
  commodity_has_stock: rule(msg('Lots of this commodity are still in stock. Use or dispatch them first.')),
  no_such_organization: answer(404)(
    msg('No organization on this server has this code. Ask your partner for the one in their settings.'),
  ),
  partner_is_self: rule(msg('An organization cannot be its own partner.')),
  not_a_partner: rule(msg('This organization is not your partner yet. Each must add the other.')),

  // Producers
  consent_withdrawn: rule(msg('This producer has withdrawn consent, so nothing more is kept about them.')),
  consent_required: rule(msg("Personal data cannot be saved without the producer's consent.")),
  producer_code_taken: rule(msg('Another producer already has the code {{code}}. Choose another.')),
  producer_has_open_lots: rule(
    msg('Lots bought from this producer are still in stock. Use or dispatch them first.'),
  ),
  producer_merged: rule(msg('This record was merged into another producer. Use that one.')),
  merge_with_self: rule(msg('Choose another producer to merge with.')),
  birth_year_in_future: rule(msg('The birth year cannot be in the future.')),

  // Plots
  geometry_invalid: rule(msg('A plot is a point, a polygon or several polygons.')),
  coordinates_out_of_range: rule(msg('Latitude must be from -90 to 90, and longitude from -180 to 180.')),
  too_few_points: rule(msg('At least 3 points')),
  too_many_points: rule(msg('A plot can have at most {{maximum}} points. Simplify its boundary.')),
  straight_line: rule(msg('The points lie on a straight line. Add the other corners of the plot.')),
  boundary_crosses: rule(
    msg('The boundary crosses itself near {{lat}}, {{lng}}. Move or remove a point there.'),
  ),
  parts_misplaced: rule(msg('The parts or holes of this plot do not fit together near {{lat}}, {{lng}}.')),
  area_required: rule(msg('A plot given as one point needs its area in hectares.')),
  point_too_large: rule(msg('One point is enough only for a plot under {{maximum}} ha. Map its boundary.')),
  plot_of_other_producer: rule(msg('This plot belongs to another producer.')),
  plot_of_other_commodity: rule(msg('This plot grows another commodity. Choose another plot, or none.')),
  mistake_needs_manager: rule(
    msg(
      'Forest loss was found on this plot. Only an IMS manager can redraw it, or call it a mistake with evidence.',
    ),
  ),

  // Photos
  not_a_photo: rule(msg('This file cannot be read as a photo. Choose a JPEG, or take a new one.')),
  photo_not_allowed: rule(msg('Allow the camera and photos in the settings of this device, then try again.')),
  photo_url_expired: forbidden(msg('This address is not valid, or no longer. Ask for a new one.')),

  // Purchases and lots
  net_exceeds_gross: rule(msg('Net weight cannot be more than gross weight.')),
  producer_suspended: rule(msg('This producer is suspended, so nothing can be bought from them.')),
  lot_code_taken: rule(msg('Another lot already has the code {{code}}.')),
  lot_not_here: rule(msg('Lot {{code}} is not in stock at this facility. Receive it here first.')),
  lot_in_transit: rule(msg('Lot {{code}} is in transit. Receive it first.')),
  lot_closed: rule(msg('Lot {{code}} has no stock left.')),
  lot_listed_twice: rule(msg('Lot {{code}} is listed twice. List it once.')),
  over_draw: rule(msg('Lot {{code}} has only {{remaining}} {{unit}} left.')),
  yield_too_high: rule(msg('The outputs weigh more than the inputs. Check the quantities.')),
  same_facility: rule(msg('The lot is already at this facility. Choose another.')),
  wrong_facility: rule(msg('This lot is not addressed to this facility')),
  already_received: rule(msg('Lot {{code}} is already received.')),
  lot_on_hold: rule(msg('Lot {{code}} is on hold under a recall. A manager can release it.')),
  process_on_hold: rule(
    msg('Recalled goods are in this process, so nothing can be added. A manager can release them.'),
  ),

  claims_in_rework: waits(
    msg('Certification is being worked out again after a change. This goes ahead as soon as that is done.'),
  ),
  claims_unsettled: answer(409)(
    msg('Certification is being worked out again after a change. Try again in a minute.'),
  ),
  lot_not_on_hold: rule(msg('Lot {{code}} is not on hold.')),
  lot_not_sent: rule(
    msg('Lot {{code}} is neither in transit nor dispatched, so there is nothing to cancel.'),
  ),
  lot_moved_on: rule(
    msg('Lot {{code}} has been used or moved since. Undo that first, or write off the difference.'),
  ),
  purchase_voided: rule(msg('This purchase was voided. Record it again if it was real.')),
  lot_in_process: rule(msg('Lot {{code}} is in an open process. Close or cancel that first.')),
  measured_otherwise: rule(
    msg('This commodity is measured in another way. Void the purchase, and record it again.'),
  ),
  lot_not_received: rule(msg('Lot {{code}} has not been received, so there is no receipt to correct.')),
  lot_sent_on: rule(msg('Lot {{code}} has been sent on. Take it back into stock first.')),
  not_a_write_off: rule(msg('Only a write-off can be undone. For a loss on arrival, correct the receipt.')),
  not_a_transform: rule(msg('Lot {{code}} was not made by blending or processing.')),
  load_of_mixed_goods: rule(msg('A load holds one commodity. Put lot {{code}} into another load.')),
  shipment_closed: rule(msg('The shipment of lot {{code}} was already refused or cancelled.')),
  container_invalid: rule(
    msg(
      'A container number has 4 letters and 7 digits, and its last digit checks the others. Read it again.',
    ),
  ),
  buyer_is_partner: rule(msg('This goes to a partner, so it can have no other buyer.')),
  seals_checked: rule(
    msg('The buyer has checked the seals, so their numbers stay. Tell the buyer of the mistake.'),
  ),
  contract_needs_one_party: rule(msg('Choose one partner or, for a sale, one buyer.')),
  contract_party_fixed: rule(msg('This contract stays with whom it was made. Archive it, and make another.')),
  contract_ends_first: rule(msg('The last day cannot be before the first.')),
  contract_not_yours: rule(msg('Only the side that wrote a contract changes it. Ask them, or decline it.')),
  contract_is_yours: rule(msg('You wrote this contract, so it is for your partner to answer.')),
  contract_changed_meanwhile: rule(msg('The terms were changed meanwhile. Read them, and answer again.')),
  contract_declined: rule(msg('This contract was declined. Choose another, or none.')),
  contract_of_other_buyer: rule(msg('This contract is not a sale to this buyer. Choose another, or none.')),
  contract_of_other_goods: rule(msg('Lot {{code}} is not of the commodity that this contract names.')),
  disclosure_not_raised: rule(msg('What a buyer has seen cannot be taken back. Choose a higher level.')),
  process_closed: rule(msg('This process has ended. Start a new one.')),
  yield_range_reversed: rule(msg('The highest yield cannot be below the lowest.')),
  recall_needs_one_source: rule(msg('Choose one lot, producer or plot to recall from.')),
  nothing_to_recall: rule(msg('No lot has come from here, so there is nothing to recall.')),
  hs_code_invalid: rule(msg('An HS code has 4, 6, 8 or 10 digits, such as 1801 or 0901.11.')),
  hs_code_in_use: rule(
    msg(
      'Goods are on record under the code {{code}}, which the EUDR covers. For other goods, add another commodity.',
    ),
  ),
  gtin_invalid: rule(
    msg('A GTIN has 8, 12, 13 or 14 digits, and its last one checks the rest. Compare it with the barcode.'),
  ),
  not_an_epcis_document: rule(msg('This is no EPCIS 2.0 document in JSON. Ask the supplier for one.')),
  epcis_without_goods: rule(
    msg('The document hands over no quantity of goods. Ask the supplier for its shipping event.'),
  ),
  epcis_needs_weight: rule(msg('The document gives no weight for {{epc}}. Say what one piece holds.')),
  measure_differs: rule(
    msg('The document measures this in {{unit}}. Choose a commodity that is counted so.'),
  ),
  pieces_uneven: rule(msg('This does not divide into {{pieces}} equal pieces. Check the weight.')),
  brand_exists: rule(msg('The brand is set up already. Edit that one.')),
  recipe_exists: rule(msg('This finished good already has a recipe. Edit that one.')),
  recipe_not_whole: rule(msg('The ingredients add up to {{total}}%. Make them 100%.')),
  ingredient_listed_twice: rule(msg('This ingredient is listed twice. List it once.')),
  ingredient_missing: rule(msg('The recipe needs {{name}}. Choose a lot of it.')),
  not_in_recipe: rule(msg('Lot {{code}} is no ingredient of this recipe. Take it out, or edit the recipe.')),
  batch_invalid: rule(msg('A batch number has up to 20 letters and digits, without spaces or accents.')),
  best_before_past: rule(msg('This day has passed. Check the year.')),
  sscc_invalid: rule(
    msg('An SSCC has 18 digits, and its last one checks the rest. Compare it with the label.'),
  ),
  not_in_cases: rule(msg('Lot {{code}} is not packed in cases.')),
  too_few_cases: rule(msg('Lot {{code}} has too few full cases: {{left}} are left for this pallet.')),
  not_whole_pieces: rule(msg('Lot {{code}} is counted in pieces of {{kg}} kg. Give a whole number of them.')),
  product_exists: rule(msg('This commodity already has a product page. Edit that one.')),
  awaits_transfer: waits(
    msg('No transfer of this lot has arrived yet. It is received as soon as the sender syncs.'),
  ),

  // EUDR
  geolocation_incomplete: rule(msg('The geolocation file would be incomplete. {{missing}}.')),
  not_ready: rule(msg('The lot is not ready for a statement. {{missing}}.')),
  geolocation_in_parts: rule(
    msg('The geolocation file is over the limits of one statement. Ask for part 1 to {{parts}}.'),
  ),
  boundary_too_fine: rule(msg('Plot {{plot}} is too narrow to be written at 6 decimals. Map it again.')),
  not_an_intake: rule(msg('Lot {{code}} was not taken in from a supplier, so its plots are already traced.')),
  not_dispatched: rule(msg('Dispatch lot {{code}} first.')),
  certificate_not_valid: rule(msg('The certificate is not valid today. Ask the supplier for a current one.')),
  plot_changed_meanwhile: rule(msg('The plot was edited meanwhile. Look at its screening again.')),
  supplier_plot_unfit: rule(msg('Plot {{plot}}: {{problem}} Ask the supplier for a corrected file.')),
  // Payments
  amount_too_precise: rule(msg('{{currency}} has {{decimals}} decimals. Enter an amount that can be paid.')),
  reference_taken: rule(msg('This producer has already been paid under this reference.')),
  more_than_bought: rule(msg('The lot would then hold more than was bought. Correct the purchase first.')),
  already_reversed: rule(msg('This entry is a reversal, or has been reversed already.')),
  currency_unknown: rule(
    msg('There is no such currency. Use its code of three letters, such as XOF or EUR.'),
  ),
  run_exceeds_owed: rule(
    msg('Part of this run has been paid or put in another run meanwhile. Sync, and make a new one.'),
  ),
  payee_unreachable: rule(
    msg('Producer {{code}} no longer has a mobile number. Correct it, or note that they were not paid.'),
  ),
  payee_not_owed: rule(
    msg('Producer {{code}} is now owed less than this run would pay. Note that they were not paid.'),
  ),
  not_in_run: rule(msg('This payment is in no such run. Check that the file is the right one.')),
  premium_repeated: rule(
    msg('This very premium was distributed on {{date}}. If that was wrong, take it back first.'),
  ),
  price_under_own_floor: rule(msg('The price cannot be below its own floor.')),
  nothing_certified: rule(
    msg('No certified kilograms were delivered in this season. Choose another season or commodity.'),
  ),
  nothing_corrected: rule(msg('This would change nothing.')),

  // Mass-balance credits
  credits_short: rule(
    msg('The credits of this site cover only {{most}} kg of lot {{code}}. Sell less of it as certified.'),
  ),
  sold_as_too_much: rule(msg('No more can be sold as certified than the {{most}} kg that leave.')),
  not_mass_balance: rule(msg('This standard is segregated, so it has no credits.')),
  not_a_credit_sale: rule(msg('Lot {{code}} has not been dispatched since the credit accounts began.')),
  conversion_gains: rule(msg('A kilogram cannot give more than a kilogram. Check the ratios.')),
  conversion_backwards: rule(
    msg('These conversions lead in a circle. Credits convert only forwards, as processing does.'),
  ),

  // Certification

  certified_needs_inspection: rule(
    msg('Certified needs an approved inspection from the last 12 months, with no critical failure.'),
  ),
  major_finding_open: rule(msg('A major audit finding is open. The auditor must close it first.')),
  critical_failure: rule(msg('A critical requirement failed. Choose suspended or in conversion.')),
  critical_failure_open: rule(
    msg(
      'Producer {{code}} failed the critical requirement {{requirement}} at the last visit. Approve a newer visit, or close its corrective action with evidence.',
    ),
  ),
  standard_needed: rule(
    msg('Your organization applies several standards. Choose the one that this is under.'),
  ),
  standard_published: rule(msg('A published standard cannot be edited. Create a new version.')),
  standard_discarded: rule(msg('This draft was discarded. Start a new one.')),
  standard_not_yours: rule(msg('Only the organization that wrote this standard can change it.')),
  standard_not_published: rule(msg('This version of the standard is not published. Choose another.')),
  standard_not_applied: rule(msg('Your organization does not apply this standard. An admin can apply it.')),
  standard_empty: rule(msg('Add at least one requirement before publishing.')),
  version_taken: rule(msg('The standard already has this version. Choose another.')),
  custody_is_fixed: rule(
    msg('Every version of a standard has the same custody model. Start a new standard.'),
  ),
  same_in_every_version: rule(msg('This is the same in every version of a standard. Start a new standard.')),
  standard_for_sites: rule(msg('This standard is written for sites. Choose a site, or another standard.')),
  producer_or_site: rule(msg('Choose a producer or a site, and not both.')),
  site_failure_open: rule(
    msg(
      'This site failed the critical requirement {{requirement}} at the last visit. Approve a newer visit, or close its corrective action with evidence.',
    ),
  ),
  inspector_cannot_visit: rule(msg('{{name}} does not inspect in this section. Choose another inspector.')),
  assessment_ended: rule(
    msg('This self-assessment has been accepted or withdrawn. The buyer can send it back, or ask anew.'),
  ),
  assessment_changed: rule(msg('The supplier has sent new answers meanwhile. Read them, then decide again.')),
  assessment_unanswered: rule(msg('The supplier has not answered yet.')),
  evidence_comment_needed: rule(msg('Requirement {{code}} needs a comment as evidence.')),
  evidence_photo_needed: rule(msg('Requirement {{code}} needs a photo as evidence.')),
  answer_contradicted: rule(msg('The answer to {{code}} does not follow from its questions. Check them.')),
  supporting_answer_wrong: rule(
    msg('The question “{{question}}” has no answer, or one that it does not allow.'),
  ),
  checklist_broken: rule(
    msg('Requirement {{code}} cannot be run. Check its condition, questions and calculation: {{fault}}'),
  ),
  requirement_code_taken: rule(msg('Another requirement already has the code {{code}}. Choose another.')),
  answers_incomplete: rule(msg('Requirement {{code}} has no answer. Answer every requirement.')),
  answer_misplaced: rule(msg('An answer is given twice, or is for a requirement of another standard.')),
  date_in_future: rule(msg('This date cannot be in the future.')),
  ends_before_start: rule(msg('The end cannot be before the start.')),
  action_ended: rule(msg('This corrective action is done or cancelled. Add a new one.')),
  already_reviewed: rule(msg('This inspection has already been reviewed.')),
  certificate_needed: rule(msg("Record the group's valid certificate for this standard first.")),
  inspection_too_old: rule(msg('Producer {{code}} has no passed inspection from the last 12 months.')),
  no_claim_to_restore: rule(
    msg('The producer must have been in good standing at the purchase, and be so again now.'),
  ),
  share_with_self: rule(msg('An organization cannot share with itself.')),
  share_ends_in_past: rule(msg('This day has passed. Check the year.')),
  no_live_share: forbidden(msg('This organization does not share its evidence with you. Ask it for access.')),
  season_overlaps: rule(msg('These dates overlap the season {{name}}.')),

  // Fair work and projects
  country_has_rules: rule(msg('This country has its rules already. Edit those.')),
  needs_farm_or_site: rule(msg('Name either a producer or a site. Household members belong to a producer.')),
  person_consent_required: rule(
    msg('Personal data needs the consent of the person, or of a child’s guardian.'),
  ),
  not_a_case_worker: rule(msg('Only a case worker can own a case.')),
  case_closed: rule(msg('This case is closed. Reopen it first.')),
  before_case_opened: rule(msg('This is before the case was identified.')),
  child_still_working: rule(
    msg(
      'The child has not had {{count}} clear follow-ups in a row. Follow up again, or give another outcome.',
    ),
  ),
  child_not_adult: rule(msg('By the birth year, the child is not 18 yet.')),
  amount_or_rate: rule(msg('Give either an amount to share, or a rate per kg.')),
  nothing_delivered: rule(msg('No delivery of this season earns this premium.')),
  source_misfit: rule(msg('A line of this kind cannot take its actual amounts from there.')),
  actual_is_counted: rule(
    msg('This line takes its actual amounts from the records. Put those right instead.'),
  ),
  not_a_budget_line: rule(msg('An expense belongs to a budget line.')),
} satisfies Record<string, { status: number; message: string }>;
