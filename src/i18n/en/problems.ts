export const problems = {
  required: 'This can’t be empty.',
  notANumber: 'Use digits only, like 500.',
  notWhole: 'Use a whole number, with no decimals.',
  negative: 'This can’t be negative.',
  misplacedComma: 'A comma is out of place. Write 1,500 or 1500.',
  zero: 'Use a number other than 0.',
  notADate: 'That date does not exist.',
  tooLarge: 'The most allowed is {{max}}.',
  tooLong: 'Use {{max}} characters or fewer.',
  onlyLeft: 'Only {{count}} left: {{name}}',
  noneLeft: 'None left: {{name}}',
  restReserved: '{{message}}. Reservations hold {{count}} more.',
  heldByReservations:
    'Reservations hold {{count}} of {{name}}. Change or cancel them first.',
  belowZero: 'That would take the stock of {{name}} {{count}} below zero.',
  itemHidden: '{{name}} is hidden. Show it again on the Items tab.',
  itemHasHistory:
    '{{name}} has sales or reservations, so it can only be hidden.',
  partOfSet: 'This item is part of the set {{name}}, so it can only be hidden.',
  partsFixed:
    'What {{name}} is made of can’t change now. Duplicate it to make another version.',
  setInSet: '{{name}} is a set, so it can’t go into another set.',
  setHasNoStock: '{{name}} is a set. Adjust the stock of its parts instead.',
  quantityLimit: 'A quantity must be from 1 to {{max}}.',
  totalLimit: 'One sale can’t come to more than ¥{{max}}.',
  tooManyPhotos: 'Too many photos. Choose up to {{max}} at a time.',
  fileTooLarge: 'That file is over the limit of {{max}} MB.',
  notFound: 'That record no longer exists.',
  noLines: 'Choose at least one item.',
  repeatedItem: 'The same item is listed twice.',
  totalChanged: 'The amount has changed. Check it and try again.',
  underpaid: 'The amount received is less than the total.',
  alreadySold: 'This sale is already recorded.',
  alreadyVoided: 'This sale is already voided.',
  alreadyHandedOver: 'This reservation has already been handed over.',
  reservationCancelled: 'This reservation was cancelled.',
  reservationChanged: 'This reservation has changed. Check it and try again.',
  hotspotOutside: 'A rectangle lies outside the menu image.',
  noFloat: 'Enter the change float first.',
  recordsDisagree: 'The records contradict each other.',
  notAnImage:
    'That file is not an image that Kanbai can read. Choose a JPEG or PNG photo.',
  photosDenied:
    'Kanbai isn’t allowed to use your photos. You can allow it in Settings.',
  cameraDenied:
    'Kanbai isn’t allowed to use the camera. You can allow it in Settings.',
  databaseDamaged:
    'The data file is damaged. Kanbai has not reset it. Share a copy to keep it safe.',
  databaseNewer:
    'This data was saved by a newer Kanbai. Update the app to open it. Nothing has been changed.',
  backupForeign:
    'That file is not a Kanbai backup. Choose the .zip file that Kanbai saved.',
  backupTruncated: 'That backup is incomplete. Copy or download it again.',
  backupDamaged: 'That backup is damaged. Try another copy of it.',
  backupWrapped:
    'That zip holds another zip. Unpack it and choose the backup inside.',
  backupRepacked:
    'That zip has a password, unusual packing or several backups inside. Choose the file as Kanbai saved it.',
  backupTooLarge:
    'That is more than one backup can hold. Back up events one at a time, from each event’s menu.',
  backupBreaksRule:
    'That backup can’t be used, because a record of {{name}} breaks a rule. ({{rule}})',
  backupNewer:
    'That backup was made by a newer Kanbai. Update the app to restore it.',
  storageFull:
    'Not saved: the device’s storage is full. Free some space and try again.',
  unexpected: 'That didn’t work, and nothing was changed. ({{detail}})',
};
