import { parts } from '../../test/journeys/parts';
import { runJourneys } from '../../test/phone/user';

runJourneys(parts);
