import { readFileSync } from 'node:fs';
import { TODAY } from '../../../test/builders';
import { forecastCommand } from '../../cli/forecast';

// The answers come from an independent day-by-day model in exact fractions; those of national-gallery from the National
// Gallery's Lux Allowance Calculator, and those of published from the sources that docs/calculation.md names.
test.each(['edges', 'generated', 'patterns', 'national-gallery', 'limits', 'published', 'ongoing'])(
  '%s.csv gives its expected figures',
  async name => {
    const { args, expect: expected } = JSON.parse(readFileSync(`test/fixtures/${name}.case.json`, 'utf8'));
    const write = jest.spyOn(process.stdout, 'write').mockImplementation(() => true);
    await forecastCommand(
      args.filter(arg => arg.endsWith('.csv')).map(file => `test/fixtures/${file}`),
      { today: TODAY, json: true },
    );
    const output = write.mock.calls.map(([text]) => text).join('');
    write.mockRestore();
    expect(JSON.parse(output)).toMatchObject({ ...expected, problems: [] });
  },
);
