/**
 * One metric's cells, as `{ day, value, row, column, piece }`, where `piece` is for sleep that has its times.
 * They are held field by field, and the list is used again for the next metric, since an object for each cell would
 * outweigh the table.
 */
export class EntryList {
  length = 0;

  constructor(capacity) {
    this.capacity = capacity;
    // A day and a position in one number: sorting those needs no comparing function, which is slow without a JIT.
    this.keys = new Float64Array(capacity);
    this.values = new Float64Array(capacity);
    [this.rows, this.columns, this.pieces] = [new Array(capacity), new Array(capacity), new Array(capacity)];
  }

  clear() {
    this.length = 0;
  }

  add({ day, value, row, column, piece }) {
    const at = this.length;
    this.keys[at] = day * this.capacity + at;
    this.values[at] = value;
    this.rows[at] = row;
    this.columns[at] = column;
    this.pieces[at] = piece;
    this.length += 1;
  }

  allHavePieces() {
    return this.pieces.every((piece, at) => piece || at >= this.length);
  }

  /** The entries of each day, in the order of their rows. */
  *byDay() {
    const { capacity, values, rows, columns, pieces } = this;
    let sameDay = [];
    for (const key of this.keys.subarray(0, this.length).sort()) {
      const day = Math.floor(key / capacity);
      const at = key - day * capacity;
      if (sameDay.length > 0 && sameDay[0].day !== day) {
        yield sameDay;
        sameDay = [];
      }
      sameDay.push({ day, value: values[at], row: rows[at], column: columns[at], piece: pieces[at] });
    }
    if (sameDay.length > 0) yield sameDay;
  }
}
