import type {BoothEvent, Hotspot} from '../../types/records';
import type {EventTables} from '../store/Database';
import type {Sql} from './sql';

type EventRow = {
  id: string;
  name: string;
  date: string;
  venue: string | null;
  booth_label: string | null;
  menu_image: string | null;
  menu_width: number | null;
  menu_height: number | null;
  created_at: number;
};

interface SummaryRow extends EventRow {
  revenue: number;
  units: number;
  sale_count: number;
  item_count: number;
  waiting_count: number;
  covers: string;
}

const SUMMARIES = `
  SELECT events.*,
    coalesce(sum(revenue), 0) AS revenue,
    coalesce(sum(units), 0) AS units,
    coalesce(sum(sale_count), 0) AS sale_count,
    (SELECT count(*) FROM items WHERE event_id = events.id AND NOT hidden) AS item_count,
    (SELECT count(*) FROM reservations WHERE event_id = events.id AND status = 'waiting') AS waiting_count,
    (SELECT json_group_array(image) FROM (
      SELECT image FROM items WHERE event_id = events.id AND NOT hidden AND image IS NOT NULL
      ORDER BY sort_order LIMIT 3
    )) AS covers
  FROM events LEFT JOIN hour_totals ON hour_totals.event_id = events.id
  GROUP BY events.id
  ORDER BY date DESC, created_at DESC, events.rowid DESC`;

const IMAGES = `
  SELECT DISTINCT image
  FROM (SELECT event_id, image FROM items UNION ALL SELECT id, menu_image FROM events)
  WHERE image IS NOT NULL`;

function toEvent(row: EventRow): BoothEvent {
  return {
    id: row.id,
    name: row.name,
    date: row.date,
    venue: row.venue,
    boothLabel: row.booth_label,
    menuImage:
      row.menu_image === null
        ? null
        : {
            name: row.menu_image,
            width: Number(row.menu_width),
            height: Number(row.menu_height),
          },
    createdAt: row.created_at,
  };
}

function toRow(event: BoothEvent): EventRow {
  return {
    id: event.id,
    name: event.name,
    date: event.date,
    venue: event.venue,
    booth_label: event.boothLabel,
    menu_image: event.menuImage?.name ?? null,
    menu_width: event.menuImage?.width ?? null,
    menu_height: event.menuImage?.height ?? null,
    created_at: event.createdAt,
  };
}

export function eventTables(sql: Sql): EventTables {
  return {
    async listEvents() {
      return (await sql.all<SummaryRow>(SUMMARIES)).map(row => ({
        ...toEvent(row),
        revenue: row.revenue,
        units: row.units,
        saleCount: row.sale_count,
        itemCount: row.item_count,
        waitingCount: row.waiting_count,
        covers: JSON.parse(row.covers),
      }));
    },

    async findEvent(id) {
      return (
        (await sql.all<EventRow>('SELECT * FROM events WHERE id = ?', id)).map(
          toEvent,
        )[0] ?? null
      );
    },

    putEvent: event => sql.upsert('events', 'id', [toRow(event)]),

    deleteEvent: id => sql.run('DELETE FROM events WHERE id = ?', id),

    async listImages(eventId) {
      const rows = await (eventId === null
        ? sql.all<{image: string}>(IMAGES)
        : sql.all<{image: string}>(`${IMAGES} AND event_id = ?`, eventId));
      return rows.map(row => row.image);
    },

    listHotspots: eventId =>
      sql.all<Hotspot>(
        'SELECT id, item_id AS itemId, x, y, w, h FROM hotspots WHERE event_id = ? ORDER BY seq',
        eventId,
      ),

    async replaceHotspots(eventId, hotspots) {
      await sql.run('DELETE FROM hotspots WHERE event_id = ?', eventId);
      await sql.insert(
        'hotspots',
        hotspots.map(({id, itemId, x, y, w, h}) => ({
          id,
          event_id: eventId,
          item_id: itemId,
          x,
          y,
          w,
          h,
        })),
      );
    },

    async readOpenEventId() {
      const [row] = await sql.all<{event_id: string | null}>(
        'SELECT event_id FROM open_event',
      );
      return row?.event_id ?? null;
    },

    putOpenEventId: eventId =>
      sql.upsert('open_event', 'only_row', [{only_row: 1, event_id: eventId}]),
  };
}
