import type {Line, PricedLine} from '../../../src/types/records';
import {EVENT_ID, reservationDraft} from '../builders';
import {amountOf, type BookedReservation, type Books} from './books';
import {
  pickFrom,
  pickLines,
  type Dice,
  type Forecast,
  type Objections,
  type Operation,
  type Scene,
} from './operation';

const MOST_YEN = 9_999_999;

const itemOn = (line: Line, books: Books) =>
  books.items.find(item => item.id === line.itemId)!;

const lineFor = <T extends Line>(lines: T[], {itemId}: Line) =>
  lines.find(line => line.itemId === itemId);

const anyHidden = (lines: Line[], books: Books) =>
  lines.some(line => itemOn(line, books).hidden);

function priced(lines: Line[], books: Books, paid: PricedLine[] = []) {
  return lines.map(line => ({
    ...line,
    unitPrice: lineFor(paid, line)?.unitPrice ?? itemOn(line, books).price,
  }));
}

function paymentOf({id}: BookedReservation, books: Books) {
  return books.sales.find(
    sale => sale.reservationId === id && sale.status === 'completed',
  );
}

function notWaiting({status}: BookedReservation): Objections {
  return {
    alreadyHandedOver: status === 'handed_over',
    reservationCancelled: status === 'cancelled',
  };
}

/** One of the latest, so that a record goes through many steps. Now and then, one that a stale screen still offers. */
function pickRecent<T extends {status: string}>(
  records: T[],
  status: string,
  {target, amount}: Dice,
) {
  const offered = records.filter(
    record => record.status === status || amount % 8 === 1,
  );
  return pickFrom(offered.slice(-4), target);
}

function onReservation(
  forecast: (
    reservation: BookedReservation,
    dice: Dice,
    scene: Scene,
  ) => Forecast,
): Operation {
  return (dice, scene) => {
    const reservation = pickRecent(scene.books.reservations, 'waiting', dice);
    return reservation ? forecast(reservation, dice, scene) : null;
  };
}

/** What the screen shows and the customer hands over for these lines. */
function tender(lines: PricedLine[], {amount, slip}: Dice) {
  const total = amountOf(lines);
  const received =
    slip === 'underpaid' && total > 0
      ? total - 1
      : Math.min(total + amount, MOST_YEN);
  const objections = {
    totalChanged: slip === 'staleTotal',
    underpaid: received < total,
    totalLimit: total > MOST_YEN,
  };
  return {total, received, error: Number(slip === 'staleTotal'), objections};
}

function saveReservation(
  reservation: BookedReservation,
  {lines, prepaid}: {lines: Line[]; prepaid: boolean},
  {slip}: Dice,
  {store, books, wallTime}: Scene,
): Forecast {
  const payment = paymentOf(reservation, books);
  const due = priced(lines, books, prepaid ? payment?.lines : []);
  const total = amountOf(due);
  const prepayment = (prepaid ? total : 0) - amountOf(payment?.lines ?? []);
  const objections = {
    ...notWaiting(reservation),
    itemHidden: anyHidden(
      lines.filter(line => !lineFor(reservation.lines, line)),
      books,
    ),
    totalChanged: slip === 'staleTotal',
    totalLimit: total > MOST_YEN,
  };
  const isSameOrder =
    lines.length === reservation.lines.length &&
    lines.every(line => lineFor(reservation.lines, line)?.qty === line.qty);
  const paymentStands = payment && prepaid && isSameOrder;
  if (payment && !paymentStands) {
    payment.status = 'voided';
  }
  if (prepaid && !paymentStands) {
    books.sales.push({
      wallTime: payment?.wallTime ?? wallTime,
      received: total,
      status: 'completed',
      reservationId: reservation.id,
      lines: due,
    });
  }
  Object.assign(reservation, {prepaid: Number(prepaid), lines});
  const draft = reservationDraft(reservation.id, {}, {prepaid, lines});
  const shown = prepayment + Number(objections.totalChanged);
  return {
    call: () => store.saveReservation(draft, shown),
    objections,
    prepayment,
  };
}

export const TRADE_OPERATIONS = {
  sell(dice, {store, books, freshId, wallTime}) {
    const lines = priced(pickLines(dice, books), books);
    const {total, received, error, objections} = tender(lines, dice);
    books.sales.push({
      wallTime,
      received,
      status: 'completed',
      reservationId: null,
      lines,
    });
    const shown = lines.map(line => ({
      ...line,
      unitPrice: line.unitPrice + error,
    }));
    const confirm = () =>
      store.createSale(
        {id: freshId, eventId: EVENT_ID, lines: shown},
        received,
      );
    return {
      call: dice.flag ? () => confirm().then(confirm) : confirm,
      objections: {...objections, itemHidden: anyHidden(lines, books)},
      cash: total,
    };
  },

  reserve(dice, scene) {
    const blank = {id: scene.freshId, prepaid: 0, status: 'waiting', lines: []};
    scene.books.reservations.push(blank);
    const lines = pickLines(dice, scene.books);
    return saveReservation(blank, {lines, prepaid: dice.flag}, dice, scene);
  },

  edit: onReservation((reservation, dice, scene) => {
    const lines = pickLines(dice, scene.books);
    const prepaid = reservation.prepaid === 1;
    return saveReservation(reservation, {lines, prepaid}, dice, scene);
  }),

  payOrRefund: onReservation((reservation, dice, scene) => {
    const order = {lines: reservation.lines, prepaid: dice.flag};
    return saveReservation(reservation, order, dice, scene);
  }),

  handOver: onReservation((reservation, dice, scene) => {
    const {store, books, freshId: saleId, wallTime, memory} = scene;
    const {id, lines: reserved} = reservation;
    const prepaid = reservation.prepaid === 1;
    const extras = dice.flag ? pickLines(dice, books) : [];
    const due = new Map<string, number>();
    for (const {itemId, qty} of [...(prepaid ? [] : reserved), ...extras]) {
      due.set(itemId, (due.get(itemId) ?? 0) + qty);
    }
    const lines = priced(
      [...due].map(([itemId, qty]) => ({itemId, qty})),
      books,
    );
    const {total, received, error, objections} = tender(lines, dice);
    const closed = notWaiting(reservation);
    reservation.status = 'handed_over';
    if (lines.length > 0) {
      books.sales.push({
        wallTime,
        received,
        status: 'completed',
        reservationId: prepaid ? null : id,
        lines,
      });
    }
    const order = {saleId, prepaid, reserved, extras, received};
    return {
      async call() {
        const sale = await store.handOver(id, {...order, total: total + error});
        memory.lastHandOver = {reservationId: id, saleId: sale?.id ?? null};
      },
      objections: {
        ...objections,
        ...closed,
        itemHidden: anyHidden(extras, books),
      },
      cash: total,
    };
  }),

  undoHandOver(_, {store, books, saleIds, memory}) {
    if (!memory.lastHandOver) {
      return null;
    }
    const {reservationId, saleId} = memory.lastHandOver;
    const reservation = books.reservations.find(
      ({id}) => id === reservationId,
    )!;
    const sale = saleId ? books.sales[saleIds.indexOf(saleId)] : undefined;
    const reservationChanged =
      reservation.status !== 'handed_over' || sale?.status === 'voided';
    reservation.status = 'waiting';
    if (sale) {
      sale.status = 'voided';
    }
    return {
      call: () => store.undoHandOver(reservationId, saleId),
      objections: {reservationChanged},
      cash: -amountOf(sale?.lines ?? []),
    };
  },

  cancel: onReservation((reservation, {slip}, {store, books}) => {
    const payment = paymentOf(reservation, books);
    const refund = amountOf(payment?.lines ?? []);
    const totalChanged = slip === 'staleTotal';
    const objections = {...notWaiting(reservation), totalChanged};
    Object.assign(reservation, {status: 'cancelled', prepaid: 0});
    if (payment) {
      payment.status = 'voided';
    }
    const shown = refund + Number(totalChanged);
    return {
      call: () => store.cancelReservation(reservation.id, shown),
      objections,
      prepayment: -refund,
    };
  }),

  void(dice, {store, books, saleIds}) {
    const sale = pickRecent(books.sales, 'completed', dice);
    if (!sale) {
      return null;
    }
    const id = saleIds[books.sales.indexOf(sale)]!;
    const linked = books.reservations.find(
      entry => entry.id === sale.reservationId,
    );
    const wasPrepaid = linked?.prepaid === 1;
    const isAsked = wasPrepaid && linked.status === 'handed_over';
    const byMistake = isAsked ? dice.flag : dice.slip !== null;
    const objections = {
      alreadyVoided: sale.status === 'voided',
      reservationChanged: byMistake && !isAsked,
    };
    if (byMistake) {
      books.sales.push({...sale});
    }
    sale.status = 'voided';
    if (linked) {
      Object.assign(linked, {status: 'waiting', prepaid: Number(byMistake)});
    }
    const cause = byMistake ? 'handedOverByMistake' : 'refunded';
    const refund = byMistake ? 0 : amountOf(sale.lines);
    return {
      call: () => store.voidSale(id, cause),
      objections,
      [wasPrepaid ? 'prepayment' : 'cash']: -refund,
    };
  },
} satisfies Record<string, Operation>;
