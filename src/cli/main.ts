import { Command, InvalidArgumentError, Option } from 'commander';
import { version } from '../../package.json';
import { type Day, fromIso, localDay } from '../domain/day';

function isoDate(text: string): Day {
  const day = fromIso(text);
  if (day === null) throw new InvalidArgumentError('Give a date as YYYY-MM-DD.');
  return day;
}

function rowNumber(text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Give a row number, counting from 1.');
  return Number(text);
}

function fileCommand(name: string): Command {
  return program
    .command(name)
    .addOption(
      new Option('--date-order <order>', 'for a file whose dates could be read either way').choices([
        'dmy',
        'mdy',
        'ymd',
      ]),
    )
    .addOption(
      new Option('--decimal <mark>', 'for a file whose numbers could be read either way').choices(['point', 'comma']),
    )
    .option('--sheet <name>', 'the one sheet of a workbook to read')
    .option('--header-row <number>', 'the row that holds the headings', rowNumber)
    .option('--json', 'print exact figures as JSON');
}

const today = localDay(new Date());
const program = new Command('museum-light')
  .description(
    'Keeps museum objects within their light budgets. With no command, it serves the app on this computer and opens it.',
  )
  .version(version)
  .action(async () => (await import('./serve')).serve());

fileCommand('forecast')
  .description('forecast each object in object lists, ledgers, policy tables or a backup')
  .argument('<file...>', 'CSV, TSV, workbook or backup files, read in order')
  .option('--id-column <name>', 'the column that identifies an object, by heading or letter')
  .option(
    '--replace',
    'let a later file replace what an earlier one says of the same days, or a reading correct logged days',
  )
  .option('--read-on <date>', 'the date of readings that have none, as YYYY-MM-DD', isoDate)
  .option('--today <date>', 'the day to forecast from, as YYYY-MM-DD', isoDate)
  .action(async (files, options) => (await import('./forecast')).forecastCommand(files, { today, ...options }));

fileCommand('dose')
  .description('add up the readings of a light logger')
  .argument('<file>', 'a CSV, TSV or workbook of times and light levels')
  .option('--time-column <name>', 'the column of times, by heading or letter')
  .option('--column <name>', 'the light column, where there are several')
  .option('--sensor-column <name>', 'the column that names each row’s sensor')
  .option('--sensor <name>', 'the sensor, where the rows of several are mixed')
  .addOption(new Option('--unit <unit>', 'the unit, where the header does not give it').choices(['lux', 'fc']))
  .action(async (file, options) => (await import('./dose')).doseCommand(file, { today, ...options }));

// A reader such as `head` may stop listening early.
process.stdout.on('error', () => process.exit());
await program.parseAsync();
