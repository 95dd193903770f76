import { rounds } from '../../test/journeys/rounds';
import { runJourneys } from '../../test/phone/user';

runJourneys(rounds);
