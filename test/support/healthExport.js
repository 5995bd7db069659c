// Makes exports shaped like Apple Health's, as XML and as zip, from made-up records.
import { Zip, ZipDeflate, strToU8 } from 'fflate';
import { daySpan, shiftDay } from '#src/core/days.js';

const hardware = (name, model) =>
  `&lt;&lt;HKDevice: 0x2810a1c20&gt;, name:${name}, manufacturer:Apple Inc., model:${model}, hardware:${model}7,1, software:11.2&gt;`;

export const WATCH = { sourceName: 'Robin’s Apple\u00a0Watch', device: hardware('Apple Watch', 'Watch') };
export const PHONE = { sourceName: 'Robin’s phone', device: hardware('iPhone', 'iPhone') };
export const app = (sourceName) => ({ sourceName });

const stamp = (time) => (time.length === 16 ? `${time}:00 +0000` : time);

function record({ type, source = WATCH, unit, start, end = start, value, metadata = {} }) {
  const [startDate, endDate] = [stamp(start), stamp(end)];
  const { sourceName, device } = source;
  const fields = {
    type,
    sourceName,
    sourceVersion: '11.2',
    device,
    unit,
    creationDate: endDate,
    startDate,
    endDate,
    value,
  };
  const attributes = Object.entries(fields).flatMap(([name, text]) => (text === undefined ? [] : ` ${name}="${text}"`));
  const children = Object.entries(metadata).map(([key, text]) => `  <MetadataEntry key="${key}" value="${text}"/>\n`);
  return ` <Record${attributes.join('')}${children.length > 0 ? `>\n${children.join('')} </Record>` : '/>'}\n`;
}

/** One record of a type such as 'StepCount'. Times are whole stamps, or "YYYY-MM-DD HH:MM" in UTC. */
export const quantity = (type, unit, value, start, end, more) =>
  record({ type: `HKQuantityTypeIdentifier${type}`, unit, value, start, end, ...more });

export const steps = (count, start, end, source) => quantity('StepCount', 'count', count, start, end, { source });

export const sleep = (start, end, { stage = 'AsleepCore', ...more } = {}) =>
  record({
    type: 'HKCategoryTypeIdentifierSleepAnalysis',
    value: `HKCategoryValueSleepAnalysis${stage}`,
    start,
    end,
    ...more,
  });

export const exportOpening = (exportedAt = '2100-01-01 00:00') => `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE HealthData [
<!-- HealthKit Export Version: 14 -->
<!ELEMENT HealthData (ExportDate,Me,(Record|Correlation|Workout)*)>
]>
<HealthData locale="en_GB">
 <ExportDate value="${stamp(exportedAt)}"/>
 <Me HKCharacteristicTypeIdentifierDateOfBirth="1985-04-12"/>
`;
export const EXPORT_CLOSING = '</HealthData>\n';

export const exportXml = (records, exportedAt) => exportOpening(exportedAt) + records.join('') + EXPORT_CLOSING;

/** Steps, sleep and resting heart rate for each of `count` days up to `lastDay`, for any zone from UTC−8 to UTC+8. */
export const everydayRecords = (lastDay, count) =>
  daySpan(shiftDay(lastDay, 1 - count), lastDay).flatMap((day, index) => [
    steps(7000 + (index % 5) * 300, `${day} 11:00`, `${day} 13:00`),
    sleep(`${shiftDay(day, -1)} 23:30`, `${day} 06:${30 + (index % 4) * 5}`),
    quantity('RestingHeartRate', 'count/min', 58 + (index % 3), `${day} 12:00`),
  ]);

/** Zips `{ name: text }` as a phone does, with each file's sizes after its data. */
export function zipOf(files) {
  const chunks = [];
  const zip = new Zip((error, chunk) => chunks.push(chunk));
  for (const [name, text] of Object.entries(files)) {
    const file = new ZipDeflate(name);
    zip.add(file);
    file.push(strToU8(text), true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

/** The whole export as a Buffer, with the files that stand beside the main one. */
export const exportZip = (xml, name = 'export.xml') =>
  zipOf({
    'apple_health_export/export_cda.xml': '<?xml version="1.0"?>\n<ClinicalDocument/>\n',
    [`apple_health_export/${name}`]: xml,
    'apple_health_export/workout-routes/route.gpx': '<?xml version="1.0"?>\n<gpx/>\n',
  });
