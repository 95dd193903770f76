import type { LightReading } from '../../domain/records/reading';
import type { Display, Entry, MuseumObject, Period, Policy } from '../../domain/records/records';

type Others<T> = Partial<Record<keyof T, string>>;

/** What people call a column instead of its own heading, the likeliest first, with `|` between. */
export const OTHER_HEADINGS: {
  object: Others<MuseumObject>;
  period: Others<Period>;
  entry: Others<Entry>;
  policy: Others<Policy>;
  reading: Others<LightReading & Display>;
} = {
  object: {
    accessionNo:
      'accession|acc no|object number|obj no|inventory number|inv no|museum number|registration number|reg no|catalogue number|catalog number|cat no|identification number|id number|idno|inventarnummer|inv nr|objektnummer|objectnummer|inventarisnummer|numero d inventaire|no d inventaire|numero de inventario|titaccessionno|colregnumber|numero de l objet|numero d objet|inv|inventarienummer|inventarie nr|museumsnummer|foremalsnummer|gjenstandsnummer|genstandsnummer|inventaarionumero|esinenumero|identifikationsnummer|identifikasjonsnummer|reference code|reference number|shelfmark|call number|item number|object id|identifier',
    title:
      'object title|title main|main title|primary title|name title|titles|titel|titre|titulo|titolo|titmaintitle|titr|tittel|nimeke|object name|titobjectname|denomination|deno|sakord|betegnelse|benamning|nimi|simple name|item name|name|brief description|description',
    policyId: 'light policy|policy name',
    location:
      'current location|object location|home location|normal location|standort|standplaats|emplacement|localisation|ubicacion|loccurrentlocation|placering|plassering|sijainti|gallery number|gallery|room',
    notes: 'object notes|remarks|comments',
  },
  period: {
    label: 'period label|budget period|period name',
    start: 'period start date|period from|budget start',
    end: 'period end date|period to|budget end',
    allowance: 'allowance|light allowance|budget|light budget|annual allowance',
    prior: 'prior exposure|prior|previous exposure',
    priorCarriedOver: 'carried over',
    approvedBy: 'approver',
  },
  entry: {
    status: 'entry status',
    start: 'start|from|date from|display start|entry start',
    end: 'end|to|date to|until|display end|entry end',
    displayLux: 'lux|lux level|light level|display light|display level|display fc|illuminance',
    displayHours: 'display hours per day|display hours per open day|hours per day|hours a day|daily hours|hours',
    openWeekdays: 'open weekdays|weekdays|days open|opening days',
    holidays: 'holiday dates|closure days|closed dates',
    backgroundLux: 'background|background light|background fc|ambient lux',
    measuredTotal: 'measured total',
    note: 'note',
  },
  reading: {
    day: 'date read|reading date|date of reading|measured on|date|datum',
    lux: 'lux|lux level|light level|display light|display level|display fc|illuminance|lux reading|measured lux|reading',
    readBy: 'taken by|measured by|reader|initials',
    meter: 'light meter|instrument',
    caseName: 'case|wall|showcase|vitrine',
  },
  policy: {
    name: 'policy name|name',
    maxLux: 'maximum lux|highest lux|max fc',
    rollingDays: 'rolling days',
    restDays: 'rest',
    lifetimeDose: 'lifetime|lifetime limit',
    periodAllowance: 'period allowance',
  },
};
