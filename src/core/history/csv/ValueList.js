const FIELDS = 3;

/** The `{ day, metric, value, source }` that a table gives, held as numbers, to be gone through with `for…of`. */
export class ValueList {
  labels = [];
  numbers = new Float64Array(1024 * FIELDS);
  length = 0;

  add({ day, metric, value, source }) {
    if (this.length === this.numbers.length) {
      const larger = new Float64Array(2 * this.length);
      larger.set(this.numbers);
      this.numbers = larger;
    }
    const last = this.labels[this.labels.length - 1];
    if (last?.metric !== metric || last.source !== source) this.labels.push({ metric, source });
    this.numbers.set([day, value, this.labels.length - 1], this.length);
    this.length += FIELDS;
  }

  *[Symbol.iterator]() {
    const { numbers, labels } = this;
    for (let at = 0; at < this.length; at += FIELDS) {
      const { metric, source } = labels[numbers[at + 2]];
      yield { day: numbers[at], metric, value: numbers[at + 1], source };
    }
  }
}
