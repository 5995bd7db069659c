// The layouts that are known. A maker is one file here and one line below. The order is that of trust.
import { bearable } from './bearable.js';
import { cronometer } from './cronometer.js';
import { fitbit } from './fitbit.js';
import { garmin } from './garmin.js';
import { googleFit } from './googleFit.js';
import { healthAutoExport } from './healthAutoExport.js';
import { miFitness } from './miFitness.js';
import { myFitnessPal } from './myFitnessPal.js';
import { oura } from './oura.js';
import { samsung } from './samsung.js';
import { sleepAsAndroid } from './sleepAsAndroid.js';
import { sleepCycle } from './sleepCycle.js';
import { whoop } from './whoop.js';
import { withings } from './withings.js';
import { zepp } from './zepp.js';

/**
 * @typedef {object} Maker
 * @property {string} name The source of its values.
 * @property {Table[]} tables A day's value comes from the first that has it.
 * @property {RegExp} [madeAt] Captures the date of the export in a file's name.
 */

/**
 * A column is given by its name, or by several with commas between them. Case, spacing and a note in round brackets do
 * not matter, and "a.b" is the field b of the JSON in a. `cell(column)` is a row's text there.
 * @typedef {object} Table
 *
 * How it is recognised:
 * @property {string[]} has Columns that together only this table has.
 * @property {RegExp} [file] Its name. Only files with such a name are taken from a maker's zip.
 * @property {boolean} [needsName] The columns do not tell, so the file's name or title must match as well.
 * @property {boolean} [onlyAlone] The zip has a better table, so this one is not taken from it.
 *
 * What it is, one of:
 * @property {Record<string, Amount>} [values] By metric.
 * @property {Sheet} [sheet] A table for people, in their language and spelling, which the general reader takes.
 * @property {string} [zoneIn] The column that names the account's time zone.
 * @property {boolean} [unused] It looks as if it held a day's values, but does not.
 *
 * When its `values` were:
 * @property {string} [day] The column of the day that a row sums up. Sleep ended on that morning.
 * @property {string} [at] The column of the moment of an entry.
 * @property {boolean} [byMinute] Its rows are counts for the minute `at`.
 * @property {string} [from] The column of a sleep's start, and `to` that of its end.
 * @property {'utc' | 'local'} [zone] What its times are, where they do not say so or say it wrongly.
 * @property {string} [offset] The column of the local offset of times in UTC.
 * @property {'dmy' | 'mdy'} [order]
 * @property {boolean} [mayBeDaily] Rows that are all `at` midnight are days.
 * @property {boolean} [cutAtUtcMonths] Such counts come as a file for each month in UTC.
 *
 * Which rows count:
 * @property {(cell) => boolean} [where]
 * @property {(cell) => number | boolean} [prefer] Of rows for one day or one sleep the highest, else the largest.
 * @property {(cell) => boolean} [minor] True of a sleep that is not the main one.
 * @property {string} [nightId] The column that the pieces of a night share.
 * @property {string} [device] The column of the device. Those that match `lesserDevices` only fill gaps.
 * @property {string} [each] A list in each JSON row, whose items are the rows.
 * @property {'width' | 'quotes'} [loose] Rows vary in width, or also hold quotation marks that follow no rule.
 */

/**
 * A column, or `{ column, unit?, missing?, orSpan? }`, or `{ sum | largest: Amount[], unit? }`. A unit in the column's
 * name goes first. `missing` is the number that stands for no value, and `orSpan` takes a sleep's length in its place.
 * A sum needs its first part, and the others may be empty.
 * @typedef {string | object} Amount
 */

/**
 * The answers that the general reader would otherwise have to ask for.
 * @typedef {object} Sheet
 * @property {'eaten' | 'burned'} [calories] What a column of plain "Calories" holds.
 * @property {'sum' | 'night'} [rows] How the rows of one day combine. With 'night', readings are averaged.
 * @property {string} [dayRole] The role of the column that gives a row's day.
 * @property {Record<string, string>} [metrics] Column → metric.
 * @property {boolean} [sideways] Names run down the first column.
 * @property {{ day: string, name: string, value: string }} [long] One row for each value, in these columns.
 */

/** @type {Maker[]} */
export const MAKERS = [
  healthAutoExport,
  fitbit,
  garmin,
  samsung,
  oura,
  whoop,
  withings,
  zepp,
  miFitness,
  googleFit,
  sleepCycle,
  sleepAsAndroid,
  cronometer,
  myFitnessPal,
  bearable,
];
