import { house } from '../../test/journeys/house';
import { runJourneys } from '../../test/phone/user';

runJourneys(house);
