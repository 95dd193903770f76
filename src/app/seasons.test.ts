import { seasons } from '../../test/journeys/seasons';
import { runJourneys } from '../../test/phone/user';

runJourneys(seasons);
