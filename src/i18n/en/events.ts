export const events = {
  new: 'New event',
  edit: 'Edit event',
  duplicate: 'Duplicate event',
  none: 'No events yet',
  noneHint:
    'Create one for your next booth. It works offline, and everything stays on this device.',
  today: 'Today',
  noItems: 'No items yet',
  kinds_one: '{{count}} item',
  kinds_other: '{{count}} items',
  sold: '{{units}} sold',
  actions: 'Actions for {{name}}',
  name: 'Event name',
  date: 'Date',
  venue: 'Venue',
  boothLabel: 'Booth',
  optional: 'Optional',
  calendar: {
    month: '{{monthName}} {{year}}',
    previous: 'Previous month',
    next: 'Next month',
  },
  copy: {
    choose: 'Copy items from event…',
    source: 'Copy items from',
    hint: 'Brings items, photos and the menu image, but no sales.',
    from: 'Items from {{name}}',
    nothing: 'Don’t copy',
    stock: 'Starting stock',
    left: 'What was left',
    same: 'Same as before',
    waiting_one:
      '{{count}} waiting reservation stays behind. If this is the next day of the same event, keep using that event: one event can run for several days.',
    waiting_other:
      '{{count}} waiting reservations stay behind. If this is the next day of the same event, keep using that event: one event can run for several days.',
  },
  delete: {
    title: 'Delete {{name}}?',
    message:
      '{{sales}} and {{waiting}} will be deleted, with all the event’s items and photos. This can’t be undone.',
    sales_one: '{{figure}} sale',
    sales_other: '{{figure}} sales',
    waiting_one: '{{figure}} waiting reservation',
    waiting_other: '{{figure}} waiting reservations',
    done: 'Event deleted',
  },
};
