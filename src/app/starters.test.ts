import { starters } from '../../test/journeys/starters';
import { runJourneys } from '../../test/phone/user';

runJourneys(starters);
