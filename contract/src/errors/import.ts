export const importErrors = {
  import_file_missing: [400, 'Send the guest list as the multipart field "file".'],
  import_too_large: [413, 'The file is larger than 10 MB. Save only the guest sheet as CSV, or split it.'],
  import_unpacks_too_large: [
    413,
    'The workbook is too large. Copy the guest rows into a new one, or save them as CSV.',
  ],
  import_too_many_rows: [422, 'The file has more rows than a wedding can have guests. Keep only the guest list in it.'],
  import_empty: [422, 'There are no guests in this file. Put one guest on each row, under a row of headings.'],
  import_old_excel: [
    422,
    'This is an old .xls file, or one with a password. Save it as .xlsx or CSV, with no password.',
  ],
  import_pdf: [422, 'A PDF cannot be imported. Use the .xlsx or CSV that it was made from, or paste its cells.'],
  import_vcard: [422, 'A .vcf file cannot be imported. Export the contacts as CSV, or pick them in the phone app.'],
  import_not_a_list: [422, 'This file cannot be read as a spreadsheet. Save the list as .xlsx or CSV and try again.'],
  import_broken_quote: [422, 'A quotation mark is out of place. Remove it, or save the list as .xlsx.'],
  import_columns_needed: [422, 'No column of names was recognised. Head it "Name", or match the columns by hand.'],
} as const;

/** What can be wrong with one row. `{{value}}` is the cell or name concerned. */
export const rowProblemMessages = {
  no_name: 'This row has no name.',
  name_too_long: 'The name is longer than 100 characters.',
  name_garbled: 'The name was lost when the file was saved. Save it as .xlsx or "CSV UTF-8".',
  totals_row: 'This is a row of totals.',
  heading_row: 'This is a heading.',
  left_out: 'You left this row out.',
  duplicate_row: 'The same name and phone are on row {{value}}.',
  phone_unreadable: '"{{value}}" is not a valid phone number.',
  phone_digits_lost: 'The spreadsheet shortened the phone to "{{value}}" and lost digits. Type it again.',
  phone_plus_added: '"{{value}}" has no +, and was read as a number from another country.',
  phone_several: '"{{value}}" holds more than one number. One was kept.',
  side_unreadable: '"{{value}}" is not a side.',
  size_unreadable: '"{{value}}" is not a number of people.',
  size_too_big: 'An invite is for at most 10 people, not {{value}}. Split it into several.',
  size_below_rsvp: 'They have already answered for {{value}} people, so the party size stays as it is.',
  event_unreadable: '"{{value}}" does not say whether they are invited. Write Yes or No.',
  event_unknown: '"{{value}}" is not one of the events.',
  event_answered: 'They have answered for {{value}}, so they stay invited. Write No to leave them out.',
  no_events: 'Not invited to any event.',
  shared_phone: '{{value}} has the same phone. Both guests are kept.',
  same_name: 'Another guest has the same name. Both are kept.',
  guest_revoked: 'This invite was revoked, and stays revoked.',
} as const;

export type RowProblemCode = keyof typeof rowProblemMessages;
